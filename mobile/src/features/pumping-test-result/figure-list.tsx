import type { TestFigure } from '@well/domain/pumping-test';
import { Fragment } from 'react';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';

export function FigureList({ figures }: { figures: TestFigure[] }) {
  return (
    <Card isList>
      {figures.map(({ label, value, detail }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Column accessible style={{ paddingVertical: SPACING.md }}>
            <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
              <Text>{label}</Text>
              <Text variant="label">{value}</Text>
            </Row>
            {detail !== undefined && (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            )}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { TEXT_VARIANTS } from '../../ui/theme/typography.ts';
import { useColors } from '../../ui/theme/use-colors.ts';

// Beyond these limits, the display variant leaves no width for the secondary figures.
const MAX_DISPLAY_VALUE_LENGTH = 4;
const MIN_DISPLAY_WINDOW_WIDTH = 390;

/** Raises the last secondary figure to the baseline of the main figure's variant. */
const BASELINE_OFFSETS = { display: 8, figure: 2 };

export type FigureText = { value: string; unit: string };

type ReadoutCardProps = {
  title: string;
  mainFigure: FigureText;
  secondaryFigures?: FigureText[];
  /** The content below the divider. */
  children: ReactNode;
};

export function ReadoutCard({ title, mainFigure, secondaryFigures, children }: ReadoutCardProps) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const canFitDisplay =
    width >= MIN_DISPLAY_WINDOW_WIDTH && mainFigure.value.length <= MAX_DISPLAY_VALUE_LENGTH;
  const variant = canFitDisplay || !secondaryFigures ? 'display' : 'figure';
  return (
    <Card gap="sm" style={{ backgroundColor: colors.primary, borderColor: colors.primary }}>
      <Column accessible>
        <Text color="onPrimary">{title}</Text>
        <Row
          wrap
          align="flex-end"
          justify="space-between"
          // Both variants take the same height, so the fields below do not move during typing.
          style={{
            minHeight: TEXT_VARIANTS.display.lineHeight,
            alignContent: 'center',
            columnGap: SPACING.sm,
          }}
        >
          <Figure {...mainFigure} variant={variant} color="onPrimary" />
          <Column align="flex-end" style={{ paddingBottom: BASELINE_OFFSETS[variant] }}>
            {secondaryFigures?.map((figure) => (
              <Figure key={figure.unit} {...figure} color="onPrimary" />
            ))}
          </Column>
        </Row>
      </Column>
      <Column style={{ height: 1, opacity: 0.25, backgroundColor: colors.onPrimary }} />
      <Column accessible justify="center" style={{ minHeight: TEXT_VARIANTS.heading.lineHeight }}>
        {children}
      </Column>
    </Card>
  );
}

import { getLocalDate } from '@well/domain/records';
import type { WellSummary } from '@well/domain/summary';
import { describeWell, formatMeasurementValue, listQualifiers } from '@well/domain/text';
import { useRouter } from 'expo-router';
import type { WellListItem } from '../../database/types.ts';
import { useServices } from '../../platform/services-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsPending } from '../account/account-context.ts';
import { PendingBadge } from '../account/sync-badge.tsx';
import { getWellStatus } from '../diagnostics/well-status.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { Sparkline } from './sparkline.tsx';

const UNMEASURED_STATUS = {
  tone: 'neutral',
  label: 'No measurements',
  spokenLabel: 'No measurements',
} as const;

function useLevelTexts({ lastStaticLevel: level, lastMeasuredAt }: WellSummary) {
  const formatter = useFormatter();
  const now = useServices().getCurrentTime();
  const details = level
    ? [formatter.formatRecentDate(level.takenAt, now), ...listQualifiers(level)]
    : [];
  if (
    lastMeasuredAt !== undefined &&
    getLocalDate(lastMeasuredAt) !== getLocalDate(level?.takenAt ?? '')
  ) {
    details.push(`Last entry: ${formatter.formatRecentDate(lastMeasuredAt, now)}`);
  }
  const figure = level && formatMeasurementValue({ ...level, kind: 'static_level' }, formatter);
  return {
    value: figure?.value,
    unit: figure?.unit && `${figure.unit} to water`,
    detail: details.join(' · '),
  };
}

export function WellCard({ item: { well, summary } }: { item: WellListItem }) {
  const router = useRouter();
  const isPending = useIsPending(well.id);
  const description = describeWell(well, useFormatter());
  const { value, unit, detail } = useLevelTexts(summary);
  const status =
    summary.lastMeasuredAt === undefined
      ? UNMEASURED_STATUS
      : getWellStatus(summary.mostSevereDiagnosis);
  return (
    <Touchable
      label={[
        well.name,
        description,
        status.spokenLabel,
        value,
        unit,
        detail,
        isPending && 'Pending',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(`/wells/${well.id}`)}
    >
      <Card gap="sm">
        <Row wrap gap="sm" align="flex-start" justify="space-between">
          <Column style={{ flexShrink: 1 }}>
            <Text variant="subheading" numberOfLines={2}>
              {well.name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {description}
            </Text>
          </Column>
          <Badge tone={status.tone} label={status.label} />
        </Row>
        {detail !== '' && (
          <Row gap="sm" align="flex-end">
            <Column fill>
              {value !== undefined && <Figure variant="title" value={value} unit={unit} />}
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            </Column>
            <Sparkline points={summary.sparkline} />
          </Row>
        )}
        {isPending && (
          <Row>
            <PendingBadge />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

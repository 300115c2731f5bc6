import { computeWaterAbovePump } from '@well/domain/geometry';
import { findLatestMeasurement, type Measurement, type Well } from '@well/domain/records';
import { getCrossSection } from '@well/domain/cross-section';
import { getMostSevereDiagnosis, type Diagnoses } from '@well/domain/diagnostics';
import { formatMeasurementValue, listQualifiers } from '@well/domain/text';
import { useServices } from '../../platform/services-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Row } from '../../ui/layout.tsx';
import { Statistic } from '../../ui/statistic.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { getWellStatus } from '../diagnostics/well-status.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { CrossSectionCard } from '../wells/cross-section-card.tsx';
import type { WellLog } from '../wells/well-loader.tsx';

/** A longer value, such as 120.50, takes the next smaller size to keep its unit on the line. */
const MAX_FULL_SIZE_VALUE_LENGTH = 5;
/** Extends the status badge to the minimum touch target. */
const BADGE_HIT_SLOP = 10;

function getMainVariant(valueText: string, isNarrowWindow: boolean) {
  const isLongValue = valueText.length > MAX_FULL_SIZE_VALUE_LENGTH;
  if (isNarrowWindow) return isLongValue ? 'heading' : 'title';
  return isLongValue ? 'title' : 'figure';
}

function MeasuredStatistic({
  label,
  measurement,
  isMain,
}: {
  label: string;
  measurement: Measurement;
  isMain?: boolean;
}) {
  const formatter = useFormatter();
  const figure = formatMeasurementValue(measurement, formatter);
  const isNarrowWindow = useIsNarrowWindow();
  const dateText = formatter.formatRecentDate(measurement.takenAt, useServices().getCurrentTime());
  const mainVariant = getMainVariant(figure.value, isNarrowWindow);
  return (
    <Statistic label={label} detail={[dateText, ...listQualifiers(measurement)].join(' · ')}>
      <Figure variant={isMain ? mainVariant : 'heading'} {...figure} />
    </Statistic>
  );
}

function WaterAbovePump({ well, levelM }: { well: Well; levelM: number }) {
  const formatter = useFormatter();
  const water = computeWaterAbovePump(well, levelM);
  if (water === undefined) return null;
  if (water.heightM < 0) {
    return (
      <Row>
        <Badge tone="warning" label="Water is below the pump" />
      </Row>
    );
  }
  const volumeText =
    water.volumeL === undefined
      ? undefined
      : `About ${formatter.formatQuantity(water.volumeL, 'volume', 0)}`;
  return (
    <Statistic label="Water above pump" detail={volumeText}>
      <QuantityFigure value={water.heightM} quantity="length" />
    </Statistic>
  );
}

type WellOverviewProps = { log: WellLog; diagnoses: Diagnoses; onStatusPress: () => void };

export function WellOverview({ log, diagnoses, onStatusPress }: WellOverviewProps) {
  const { well, measurements } = log;
  const staticLevel = findLatestMeasurement(measurements, 'static_level');
  const lastYield = findLatestMeasurement(measurements, 'yield');
  const section = getCrossSection(well, measurements, diagnoses);
  const status = getWellStatus(getMostSevereDiagnosis(diagnoses));
  return (
    <CrossSectionCard section={section}>
      {staticLevel ? (
        <MeasuredStatistic isMain label="Static level" measurement={staticLevel} />
      ) : (
        <Statistic label="Static level" detail="Measure it to see the water in your well.">
          <Text variant="subheading">Not measured</Text>
        </Statistic>
      )}
      {section.waterLevelM !== undefined && (
        <WaterAbovePump well={well} levelM={section.waterLevelM} />
      )}
      {lastYield && <MeasuredStatistic label="Last yield" measurement={lastYield} />}
      {measurements.length > 0 && (
        <Touchable
          label={status.spokenLabel}
          hitSlop={BADGE_HIT_SLOP}
          onPress={onStatusPress}
          style={{ alignItems: 'flex-start' }}
        >
          <Badge tone={status.tone} label={status.label} />
        </Touchable>
      )}
    </CrossSectionCard>
  );
}

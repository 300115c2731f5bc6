import { computeWaterAbovePump } from '@well/domain/geometry';
import { findLatestMeasurement, type Measurement, type Well } from '@well/domain/records';
import { getCrossSection } from '@well/domain/cross-section';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { formatMeasurementValue, listQualifiers } from '../measurements/measurement-text.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { CrossSectionCard } from '../wells/cross-section-card.tsx';
import type { WellLog } from '../wells/well-loader.tsx';

/** Below this window width, a six-character level in the largest size does not fit. */
const MIN_WIDTH_FOR_LARGE_FIGURE = 370;

function Statistic({
  label,
  detail,
  children,
}: {
  label: string;
  detail?: string;
  children: ReactNode;
}) {
  return (
    <Column accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
  );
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
  const { width } = useWindowDimensions();
  const dateText = formatter.formatRecentDate(measurement.takenAt, useServices().getCurrentTime());
  const mainVariant = width < MIN_WIDTH_FOR_LARGE_FIGURE ? 'title' : 'figure';
  return (
    <Statistic label={label} detail={[dateText, ...listQualifiers(measurement)].join(' · ')}>
      <Figure
        variant={isMain ? mainVariant : 'heading'}
        {...formatMeasurementValue(measurement, formatter)}
      />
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
  const suffix =
    water.volumeL === undefined
      ? undefined
      : `· ${formatter.formatQuantity(water.volumeL, 'volume', 0)}`;
  return (
    <Statistic label="Water above pump">
      <QuantityFigure value={water.heightM} quantity="length" suffix={suffix} />
    </Statistic>
  );
}

export function WellOverview({ log: { well, measurements } }: { log: WellLog }) {
  const staticLevel = findLatestMeasurement(measurements, 'static_level');
  const lastYield = findLatestMeasurement(measurements, 'yield');
  const section = getCrossSection(well, measurements);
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
    </CrossSectionCard>
  );
}

import {
  formatReading,
  listPhaseReadings,
  PHASE_LABELS,
  TEST_PHASES,
  type PhaseReading,
  type TestPhase,
} from '@well/domain/pumping-test';
import type { PumpingTest } from '@well/domain/records';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TOUCH_TARGET_SIZE, SPACING } from '../../ui/theme/metrics.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { ReadingSheet } from './reading-sheet.tsx';

function ReadingRow({ reading, onPress }: { reading: PhaseReading; onPress: () => void }) {
  const { phase, time, level, drawdown, method } = formatReading(reading, useFormatter());
  const { isExcluded } = reading;
  const status = isExcluded ? 'Excluded' : method;
  const valueColor = isExcluded ? 'textMuted' : 'text';
  const valueStyle = [styles.cell, isExcluded && styles.excluded];
  return (
    <Touchable
      label={`${phase}, ${time}, level ${level}, drawdown ${drawdown}, ${status}`}
      accessibilityHint="Opens the reading to correct or exclude it"
      onPress={() => onPress()}
    >
      <Row gap="sm" style={styles.row}>
        <Column fill>
          <Text variant="label">{time}</Text>
          <Text variant="caption" color={isExcluded ? 'watch' : 'textMuted'}>
            {status}
          </Text>
        </Column>
        <Text align="right" color={valueColor} style={valueStyle}>
          {level}
        </Text>
        <Text variant="label" align="right" color={valueColor} style={valueStyle}>
          {drawdown}
        </Text>
      </Row>
    </Touchable>
  );
}

type PhaseCardProps = {
  phase: TestPhase;
  readings: PhaseReading[];
  onSelect: (reading: PhaseReading) => void;
};

function PhaseCard({ phase, readings, onSelect }: PhaseCardProps) {
  if (readings.length === 0) return null;
  return (
    <Card isList>
      <Row aria-hidden gap="sm" style={{ paddingVertical: SPACING.sm }}>
        {[PHASE_LABELS[phase], 'Level', 'Drawdown'].map((label, index) => (
          <Text
            key={label}
            variant="captionStrong"
            color="textMuted"
            align={index > 0 ? 'right' : undefined}
            style={styles.cell}
          >
            {label}
          </Text>
        ))}
      </Row>
      {readings.map((reading, index) => (
        <Fragment key={index}>
          <Divider />
          <ReadingRow reading={reading} onPress={() => onSelect(reading)} />
        </Fragment>
      ))}
    </Card>
  );
}

export function ReadingList({ test }: { test: PumpingTest }) {
  const [selectedReading, setSelectedReading] = useState<PhaseReading>();
  const readings = listPhaseReadings(test);
  if (readings.length === 0) return null;
  return (
    <Section title="Readings" description="Tap a reading to correct or exclude it.">
      {TEST_PHASES.map((phase) => (
        <PhaseCard
          key={phase}
          phase={phase}
          readings={readings.filter((reading) => reading.phase === phase)}
          onSelect={setSelectedReading}
        />
      ))}
      {selectedReading && (
        <ReadingSheet
          test={test}
          reading={selectedReading}
          onDismiss={() => setSelectedReading(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  excluded: { textDecorationLine: 'line-through' },
});

import {
  describeDiagnosis,
  hasOldInputs,
  RULE_TITLES,
  STATE_LABELS,
  type Diagnosis,
} from '@well/domain/diagnostics';
import { DISCLAIMER_TITLE } from '@well/domain/text';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Statistic } from '../../ui/statistic.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';
import { MissingInputLink } from './missing-input-link.tsx';
import { STATE_TONES } from './state-tones.ts';
import { ThresholdGauge } from './threshold-gauge.tsx';

export function DiagnosisCard({ wellId, diagnosis }: { wellId: string; diagnosis: Diagnosis }) {
  const formatter = useFormatter();
  const { rule, state, inputs, missingInputs } = diagnosis;
  const { explanation, action, values, thresholdText, gauge } = describeDiagnosis(
    diagnosis,
    formatter,
  );
  return (
    <Card>
      <Row
        wrap
        accessible
        role="heading"
        aria-label={`${RULE_TITLES[rule]}: ${STATE_LABELS[state]}`}
        gap="sm"
        justify="space-between"
      >
        <Text variant="subheading">{RULE_TITLES[rule]}</Text>
        <Badge tone={STATE_TONES[state]} label={STATE_LABELS[state]} />
      </Row>
      <Text>{explanation}</Text>
      {thresholdText !== undefined && (
        <Column gap="xs">
          {gauge && <ThresholdGauge gauge={gauge} />}
          <Text variant="caption" color="textMuted">
            {thresholdText}
          </Text>
        </Column>
      )}
      {values && (
        <Row wrap gap="md" align="flex-start">
          {values.map(({ label, value, quantity }) => (
            <Statistic key={label} label={label} style={{ minWidth: '45%', maxWidth: '100%' }}>
              <QuantityFigure value={value} quantity={quantity} />
            </Statistic>
          ))}
        </Row>
      )}
      {action !== undefined && <Notice tone="neutral" icon={Wrench} message={action} />}
      {missingInputs?.map((input) => (
        <MissingInputLink key={input} wellId={wellId} input={input} />
      ))}
      {hasOldInputs(diagnosis) && (
        <Row>
          <Badge tone="watch" icon={Clock} label="Over a year old. Measure again." />
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {inputs && `Measured ${formatter.formatDate(inputs.takenAt)}. `}
        {DISCLAIMER_TITLE}.
      </Text>
    </Card>
  );
}

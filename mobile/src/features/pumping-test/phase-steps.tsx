import { clamp } from 'es-toolkit';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ProgressBar } from '../import/progress-bar.tsx';

const PHASE_LABELS = ['Static level', 'Pumping', 'Recovery'] as const;

type PhaseStepsProps = { phase: (typeof PHASE_LABELS)[number]; fraction: number };

export function PhaseSteps({ phase, fraction }: PhaseStepsProps) {
  const progress = PHASE_LABELS.indexOf(phase) + clamp(fraction, 0, 1);
  return (
    <Row gap="sm" align="flex-start">
      {PHASE_LABELS.map((label, index) => (
        <Column key={label} fill gap="xs">
          <ProgressBar label={`${label} progress`} fraction={clamp(progress - index, 0, 1)} />
          <Text
            variant={label === phase ? 'captionStrong' : 'caption'}
            color={label === phase ? 'text' : 'textMuted'}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

import { clamp } from 'es-toolkit';
import { Column, Row } from './layout.tsx';
import { ProgressBar } from './progress-bar.tsx';
import { Text } from './text.tsx';

type StepperProps<Step extends string> = {
  steps: readonly Step[];
  currentStep: Step;
  /** The completed part of currentStep, from 0 to 1. */
  fraction?: number;
};

export function Stepper<Step extends string>({
  steps,
  currentStep,
  fraction = 1,
}: StepperProps<Step>) {
  const currentIndex = steps.indexOf(currentStep);
  const progress = currentIndex + clamp(fraction, 0, 1);
  return (
    <Column gap="xs">
      <Row aria-hidden gap="sm">
        {steps.map((step, index) => (
          <Column key={step} fill>
            <ProgressBar label={step} fraction={clamp(progress - index, 0, 1)} />
          </Column>
        ))}
      </Row>
      <Row accessible wrap justify="space-between">
        <Text variant="captionStrong">{currentStep}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`Step ${currentIndex + 1} of ${steps.length}`}</Text>
      </Row>
    </Column>
  );
}

import { Stepper } from '../../ui/stepper.tsx';

const PHASE_LABELS = ['Static level', 'Pumping', 'Recovery'] as const;

type PhaseStepsProps = { phase: (typeof PHASE_LABELS)[number]; fraction: number };

export function PhaseSteps({ phase, fraction }: PhaseStepsProps) {
  return <Stepper steps={PHASE_LABELS} currentStep={phase} fraction={fraction} />;
}

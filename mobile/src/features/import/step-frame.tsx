import type { ReactNode } from 'react';
import { StackHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';

const STEPS = ['File', 'Columns', 'Meaning', 'Check'] as const;

type StepFrameProps = {
  wellName: string;
  step?: (typeof STEPS)[number];
  footer?: ReactNode;
  /** Returns to the previous step. */
  onBack?: () => void;
  children: ReactNode;
};

export function StepFrame({ wellName, step, footer, onBack, children }: StepFrameProps) {
  return (
    <Screen
      header={
        <StackHeader
          isTask={!onBack}
          title="Import readings"
          subtitle={wellName}
          onClose={onBack}
        />
      }
      footer={footer}
    >
      {step && (
        <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
          <Stepper steps={STEPS} currentStep={step} />
        </Column>
      )}
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

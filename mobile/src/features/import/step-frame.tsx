import type { ReactNode } from 'react';
import { StackHeader } from '../../ui/header.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { ProgressBar } from './progress-bar.tsx';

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
        <Row gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
          {STEPS.map((label, index) => (
            <Column key={label} fill gap="xs">
              <ProgressBar
                label={`Step ${index + 1}`}
                fraction={index <= STEPS.indexOf(step) ? 1 : 0}
              />
              <Text
                numberOfLines={1}
                variant={label === step ? 'captionStrong' : 'caption'}
                color={label === step ? 'text' : 'textMuted'}
              >
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

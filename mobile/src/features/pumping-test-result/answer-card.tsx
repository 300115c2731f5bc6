import type { TestAnswer } from '@well/domain/pumping-test';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { ReadoutCard } from '../yield-calculator/readout-card.tsx';

type AnswerCardProps = { answer: TestAnswer; onCorrectFlow: () => void };

export function AnswerCard({ answer, onCorrectFlow }: AnswerCardProps) {
  const { headline, details, inflow, caution } = answer;
  if (!inflow) return <Notice tone="watch" title={headline} message={details.join(' ')} />;
  return (
    <>
      <ReadoutCard title="Inflow" mainFigure={inflow}>
        <Text variant="subheading" color="onPrimary">
          {headline}
        </Text>
      </ReadoutCard>
      {caution !== undefined && (
        <Notice tone="watch" title="Check the flow" message={caution}>
          <Button variant="text" label="Enter the measured flow" onPress={onCorrectFlow} />
        </Notice>
      )}
      <Text color="textMuted">{details.join(' ')}</Text>
    </>
  );
}

import type { TestAnswer } from '@well/domain/pumping-test';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { ReadoutCard } from '../yield-calculator/readout-card.tsx';

export function AnswerCard({ answer }: { answer: TestAnswer }) {
  const { headline, details, inflow, caution } = answer;
  if (!inflow) return <Notice tone="watch" title={headline} message={details.join(' ')} />;
  return (
    <>
      <ReadoutCard title="Inflow" mainFigure={inflow}>
        <Text variant="subheading" color="onPrimary">
          {headline}
        </Text>
      </ReadoutCard>
      {caution !== undefined && <Notice tone="watch" title="Check the flow" message={caution} />}
      <Text color="textMuted">{details.join(' ')}</Text>
    </>
  );
}

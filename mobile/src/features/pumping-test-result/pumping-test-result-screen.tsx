import {
  describeAnswer,
  listTestConditions,
  listTestFigures,
  TEST_ASSUMPTIONS,
} from '@well/domain/pumping-test';
import type { PumpingTest } from '@well/domain/records';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { DeleteButton } from '../common/delete-button.tsx';
import { useDeleteAction } from '../common/use-delete-action.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { FlowRow } from '../pumping-test/flow-row.tsx';
import { FlowSheet } from '../pumping-test/flow-sheet.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { AnswerCard } from './answer-card.tsx';
import { DrawdownPlot } from './drawdown-plot.tsx';
import { FigureList } from './figure-list.tsx';
import { ReadingList } from './reading-list.tsx';

export function PumpingTestResultScreen({ log, test }: { log: WellLog; test: PumpingTest }) {
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const deleteAction = useDeleteAction(
    useDatabase().pumpingTests,
    'Pumping test deleted',
    closeScreen,
  );
  const [isFlowSheetOpen, setIsFlowSheetOpen] = useState(false);
  const openFlowSheet = () => setIsFlowSheetOpen(true);
  const subtitle = `${formatter.formatDate(test.startedAt)} · ${log.well.name}`;

  return (
    <Screen
      header={<StackHeader title="Pumping test" subtitle={subtitle} />}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <ScrollBody>
        <AnswerCard
          answer={describeAnswer(test, log.well, formatter)}
          onCorrectFlow={openFlowSheet}
        />
        {test.readings.length > 0 && (
          <>
            <DrawdownPlot test={test} />
            <Section title="For the engineer">
              <FigureList figures={listTestFigures(test, formatter)} />
            </Section>
          </>
        )}
        <Section title="Conditions and assumptions">
          <FigureList figures={listTestConditions(test, formatter)} />
          <FlowRow test={test} onPress={openFlowSheet} />
          {TEST_ASSUMPTIONS.map((text) => (
            <Text key={text} variant="caption" color="textMuted">
              {text}
            </Text>
          ))}
        </Section>
        <ReadingList test={test} />
        <DeleteButton label="Delete test" action={deleteAction} recordId={test.id} />
      </ScrollBody>
      {isFlowSheetOpen && <FlowSheet test={test} onDismiss={() => setIsFlowSheetOpen(false)} />}
    </Screen>
  );
}

import type { ImportPlan } from '@well/domain/import';
import { useState } from 'react';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import type { Answers } from './answers.ts';
import { CheckStep } from './check-step.tsx';
import { ColumnsStep, type MappedTable } from './columns-step.tsx';
import { FileStep, type ImportFile } from './file-step.tsx';
import { MeaningStep } from './meaning-step.tsx';
import { ResultStep } from './result-step.tsx';
import { useImportWriter } from './use-import-writer.ts';

const DISCARD_TEXTS = {
  title: 'Discard this import?',
  message: 'No reading has been saved yet.',
  cancelLabel: 'Keep importing',
};

/** A step keeps the choices of the next one, so that going back loses none. */
type ImportState =
  | { step: 'file' }
  | { step: 'columns'; file: ImportFile; mappedTable?: MappedTable; answers?: Answers }
  | { step: 'meaning'; file: ImportFile; mappedTable: MappedTable; answers?: Answers }
  | {
      step: 'check';
      file: ImportFile;
      mappedTable: MappedTable;
      answers: Answers;
      plan: ImportPlan;
    };

export function ImportScreen({ log }: { log: WellLog }) {
  const { well } = log;
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const writer = useImportWriter(well.id);
  const isConfirmed = writer.rows.length > 0;
  const { discardSheet } = useDiscardGuard(state.step !== 'file' && !isConfirmed, DISCARD_TEXTS);

  function renderStep() {
    switch (state.step) {
      case 'file':
        return (
          <FileStep wellName={well.name} onRead={(file) => setState({ step: 'columns', file })} />
        );
      case 'columns':
        return (
          <ColumnsStep
            wellName={well.name}
            file={state.file}
            previous={state.mappedTable}
            onBack={() => setState({ step: 'file' })}
            onContinue={(mappedTable) => {
              // Answers about other columns no longer apply.
              const answers = mappedTable === state.mappedTable ? state.answers : undefined;
              setState({ ...state, step: 'meaning', mappedTable, answers });
            }}
          />
        );
      case 'meaning':
        return (
          <MeaningStep
            log={log}
            mappedTable={state.mappedTable}
            previous={state.answers}
            onBack={(answers) => setState({ ...state, step: 'columns', answers })}
            onContinue={(answers, plan) => setState({ ...state, step: 'check', answers, plan })}
          />
        );
      case 'check':
        return (
          <CheckStep
            well={well}
            mapping={state.mappedTable.mapping}
            plan={state.plan}
            onBack={() => setState({ ...state, step: 'meaning' })}
            onConfirm={writer.saveAction.startAction}
          />
        );
    }
  }

  return (
    <>
      {isConfirmed ? <ResultStep wellName={well.name} writer={writer} /> : renderStep()}
      {discardSheet}
    </>
  );
}

import { planImport, type ImportPlan } from '@well/domain/import';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../platform/services-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import {
  getDefaultAnswers,
  getImportOptions,
  listQuestions,
  type Answers,
  type Question,
} from './answers.ts';
import type { MappedTable } from './columns-step.tsx';
import { ContinueFooter } from './continue-footer.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { QuestionFields } from './question-fields.tsx';
import { StepFrame } from './step-frame.tsx';

const MISSING_ANSWER_TEXTS: Record<Question, string> = {
  wellName: 'Choose the well.',
  meaning: 'Choose what the readings measure.',
  lengthUnit: 'Choose the unit in the file.',
  isDepthNegated: 'Choose what the minus means.',
  kind: 'Choose the kind of reading.',
  flowUnit: 'Choose the unit of the flow.',
  decimalSeparator: 'Choose how the numbers are written.',
  dateOrder: 'Choose how the dates are written.',
};

type MeaningStepProps = {
  log: WellLog;
  mappedTable: MappedTable;
  previous: Answers | undefined;
  onBack: (answers: Answers) => void;
  onContinue: (answers: Answers, plan: ImportPlan) => void;
};

function findMissingAnswer(questions: Question[], answers: Partial<Answers>): string | undefined {
  if (answers.meaning === 'pressure_head') return 'Pressure head cannot be imported.';
  const unansweredQuestion = questions.find((question) => answers[question] === undefined);
  return unansweredQuestion && MISSING_ANSWER_TEXTS[unansweredQuestion];
}

export function MeaningStep({ log, mappedTable, previous, onBack, onContinue }: MeaningStepProps) {
  const { getCurrentTime } = useServices();
  const [progress, setProgress] = useState(0);
  const { control, getValues, handleSubmit } = useForm<Answers>({
    defaultValues: previous ?? getDefaultAnswers(mappedTable, log.well),
  });
  const currentAnswers = useWatch({ control });
  const questions = listQuestions(mappedTable, currentAnswers);

  const planAction = useAsyncAction<[]>(
    handleSubmit(async (answers) => {
      const options = getImportOptions(mappedTable, answers);
      const target = { ...log, now: getCurrentTime() };
      onContinue(answers, await planImport(mappedTable.table, options, target, setProgress));
    }),
  );

  const footer = (
    <>
      {planAction.isPending && progress > 0 && (
        <ProgressBar label="Reading the rows" fraction={progress} />
      )}
      <ContinueFooter
        label="Preview"
        action={planAction}
        missingText={findMissingAnswer(questions, currentAnswers)}
      />
    </>
  );
  return (
    <StepFrame
      wellName={log.well.name}
      step="Meaning"
      footer={footer}
      onBack={planAction.isPending ? undefined : () => onBack(getValues())}
    >
      <QuestionFields control={control} mappedTable={mappedTable} questions={questions} />
    </StepFrame>
  );
}

import { useController, type Control } from 'react-hook-form';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { Answers, Question } from './answers.ts';
import type { MappedTable } from './columns-step.tsx';
import { getColumnName, quoteText } from './import-text.ts';
import { QuestionCard } from './question-card.tsx';
import {
  FLOW_UNIT_OPTIONS,
  LENGTH_UNIT_OPTIONS,
  listDateOrderOptions,
  listKindOptions,
  listSeparatorOptions,
  listTimeZoneOptions,
  SIGN_OPTIONS,
} from './question-options.ts';
import { ReferenceFields } from './reference-fields.tsx';
import { SelectField } from './select-field.tsx';

type QuestionFieldsProps = {
  control: Control<Answers>;
  mappedTable: MappedTable;
  questions: Question[];
};

export function QuestionFields({ control, mappedTable, questions }: QuestionFieldsProps) {
  const formatter = useFormatter();
  const { value: wellName, onChange: setWellName } = useController({
    control,
    name: 'wellName',
  }).field;
  const { table, mapping, inspection } = mappedTable;
  const { valueColumnIndex } = mapping;
  const { wellNames, ambiguousText, negativeText = '', dateOrderQuestion } = inspection;

  function describeFirstReading(columnIndex: number): string | undefined {
    const cell = table.rows.find((row) => row[columnIndex])?.[columnIndex];
    return cell && `The first reading is ${quoteText(cell)}.`;
  }

  return (
    <>
      {questions.includes('wellName') && (
        <SelectField
          label="Which well?"
          hint={`The file has readings of ${wellNames.length} wells.`}
          options={wellNames.map((name) => ({ value: name, label: name }))}
          value={wellName}
          onChange={setWellName}
        />
      )}
      {valueColumnIndex !== undefined && (
        <>
          <ReferenceFields
            control={control}
            columnName={getColumnName(table, valueColumnIndex)}
            isPressureSuspected={inspection.isPressureSuspected}
          />
          <FormChoiceField
            control={control}
            name="lengthUnit"
            label="Unit in the file"
            hint={describeFirstReading(valueColumnIndex)}
            options={LENGTH_UNIT_OPTIONS}
            appearance="chips"
          />
        </>
      )}
      {questions.includes('isDepthNegated') && (
        <QuestionCard
          control={control}
          name="isDepthNegated"
          label={`What does the minus in ${quoteText(negativeText)} mean?`}
          options={SIGN_OPTIONS}
        />
      )}
      {questions.includes('kind') && (
        <FormChoiceField
          control={control}
          name="kind"
          label="Kind of reading"
          hint="Static: pump off for a few hours. Dynamic: pump running."
          options={listKindOptions(mapping.flowColumnIndex !== undefined)}
          appearance="chips"
        />
      )}
      {questions.includes('flowUnit') && (
        <FormChoiceField
          control={control}
          name="flowUnit"
          label="Unit of the flow"
          options={FLOW_UNIT_OPTIONS}
          appearance="chips"
        />
      )}
      {ambiguousText !== undefined && (
        <QuestionCard
          control={control}
          name="decimalSeparator"
          label={`Which number is ${quoteText(ambiguousText)}?`}
          options={listSeparatorOptions(ambiguousText)}
        />
      )}
      {dateOrderQuestion && (
        <QuestionCard
          control={control}
          name="dateOrder"
          label={`Which date is ${quoteText(dateOrderQuestion.sampleText)}?`}
          options={listDateOrderOptions(inspection, formatter)}
        />
      )}
      <FormChoiceField
        control={control}
        name="utcOffset"
        label="Time zone"
        hint="For rows that do not name one."
        options={listTimeZoneOptions(inspection)}
        appearance="chips"
      />
    </>
  );
}

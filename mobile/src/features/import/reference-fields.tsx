import { LIMITS } from '@well/domain/records';
import { useWatch, type Control } from 'react-hook-form';
import { Notice } from '../../ui/notice.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { Answers } from './answers.ts';
import { quoteText } from './import-text.ts';
import { QuestionCard } from './question-card.tsx';
import { MEANING_OPTIONS } from './question-options.ts';

const ELEVATION_RANGE_M = { min: -500, max: 6000 };

type ReferenceFieldsProps = {
  control: Control<Answers>;
  columnName: string;
  isPressureSuspected: boolean;
};

export function ReferenceFields({
  control,
  columnName,
  isPressureSuspected,
}: ReferenceFieldsProps) {
  const meaning = useWatch({ control, name: 'meaning' });
  return (
    <>
      {isPressureSuspected && (
        <Notice
          tone="watch"
          title="This looks like a logger’s file"
          message="A logger’s “level” is usually pressure head, unless its software has converted it to a depth."
        />
      )}
      <QuestionCard
        control={control}
        name="meaning"
        label={`What does ${quoteText(columnName)} measure?`}
        options={MEANING_OPTIONS}
      />
      {meaning === 'ground' && (
        <FormNumberField
          control={control}
          name="casingTopHeightM"
          label="Casing top above ground"
          quantity="length"
          range={LIMITS.casingTopHeightM}
          hint="Added to each depth. Negative if the casing ends in a pit."
          requiredMessage="Enter the height, or 0 if the casing ends at ground level."
        />
      )}
      {meaning === 'elevation' && (
        <FormNumberField
          control={control}
          name="casingTopElevationM"
          label="Elevation of the casing top"
          quantity="length"
          range={ELEVATION_RANGE_M}
          hint="Above the same datum as the readings, which are subtracted from it."
          requiredMessage="Enter the elevation, so that the readings can become depths."
        />
      )}
      {meaning === 'pressure_head' && (
        <Notice
          tone="warning"
          title="Pressure head is not a depth"
          message="It grows when the water rises, so every trend would be upside down. In the logger’s software, correct for air pressure and export “depth to water”, then import that file."
        />
      )}
    </>
  );
}

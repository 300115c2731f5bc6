import { useController, type Control } from 'react-hook-form';
import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import type { Answers, Question } from './answers.ts';
import { RadioList, type RadioListProps } from '../../ui/radio-list.tsx';

type QuestionCardProps<Name extends Question> = Pick<
  RadioListProps<Answers[Name]>,
  'label' | 'options'
> & {
  control: Control<Answers>;
  name: Name;
};

export function QuestionCard<Name extends Question>({
  control,
  name,
  label,
  options,
}: QuestionCardProps<Name>) {
  const { value, onChange } = useController<Answers, Question>({ control, name }).field;
  return (
    <Field label={label}>
      <Card isList>
        <RadioList<Answers[Question]>
          label={label}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Card>
    </Field>
  );
}

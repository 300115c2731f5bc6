import { formatLocalDate, parseWallClockTime } from '@well/domain/records';
import X from 'lucide-react-native/icons/x';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useServices } from '../../platform/services-context.ts';
import { IconButton } from '../../ui/button.tsx';
import { Field } from '../../ui/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { PickerButton } from './picker-button.tsx';

type FormDateFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
};

/** An optional date, held as YYYY-MM-DD or null. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormDateFieldProps<Values>) {
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();
  const { value, onChange } = useController({ control, name }).field;
  const date = value as string | null;
  return (
    <Field label={label}>
      <Row>
        <PickerButton
          mode="date"
          label={label}
          text={date === null ? undefined : formatter.formatDate(date)}
          value={date === null ? getCurrentTime() : parseWallClockTime(date)}
          onChange={(pickedDate) => onChange(formatLocalDate(pickedDate))}
        />
        {date !== null && (
          <IconButton label={`Clear ${label}`} icon={X} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}

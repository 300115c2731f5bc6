import { parseWallClockTime, replaceWallClockTime } from '@well/domain/records';
import { set } from 'date-fns';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useServices } from '../../platform/services-context.ts';
import { Field } from '../../ui/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { PickerButton } from './picker-button.tsx';

type FormTimestampFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
};

/** A past date and time, held as an ISO 8601 timestamp with its UTC offset. */
export function FormTimestampField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormTimestampFieldProps<Values>) {
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();

  function findError(timestamp: string): string | undefined {
    const isInFuture = Date.parse(timestamp) > getCurrentTime().getTime();
    return isInFuture ? 'This time is in the future. Choose an earlier one.' : undefined;
  }
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: findError } });
  const wallClockTime = parseWallClockTime(value);

  function setDateAndTime(date: Date, time: Date) {
    const combined = set(date, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0 });
    onChange(replaceWallClockTime(value, combined));
    onBlur();
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="md">
        <PickerButton
          mode="date"
          label="Date"
          text={formatter.formatDate(value)}
          value={wallClockTime}
          isInvalid={fieldState.invalid}
          onChange={(date) => setDateAndTime(date, wallClockTime)}
        />
        <PickerButton
          mode="time"
          label="Time"
          text={formatter.formatTime(value)}
          value={wallClockTime}
          isInvalid={fieldState.invalid}
          onChange={(time) => setDateAndTime(wallClockTime, time)}
        />
      </Row>
    </Field>
  );
}

import { format, parse } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import type { DateTimePickerProps } from '../../mobile/src/platform/services.ts';

const INPUTS = {
  date: { label: 'Choose a date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Choose a time', pattern: 'HH:mm' },
};

const CONTROL_STYLE = { minHeight: 48, padding: '0 12px', font: 'inherit' };

/** Stands in for the system date and time picker. */
export function DateTimeDialog({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { label, pattern } = INPUTS[mode];
  const [text, setText] = useState(() => format(value, pattern));
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      onCancel={onDismiss}
      style={{ border: 0, borderRadius: 20, padding: 20, font: '17px system-ui' }}
    >
      <form
        style={{ display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12 }}
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm(applyInput(value, mode, text));
        }}
      >
        <label style={{ display: 'grid', gridColumn: 'span 2', gap: 8 }}>
          {label}
          <input
            required
            type={mode}
            value={text}
            max={mode === 'date' && maximumDate ? format(maximumDate, pattern) : undefined}
            onChange={(event) => setText(event.target.value)}
            style={CONTROL_STYLE}
          />
        </label>
        <button type="button" onClick={onDismiss} style={CONTROL_STYLE}>
          Cancel
        </button>
        <button type="submit" style={CONTROL_STYLE}>
          OK
        </button>
      </form>
    </dialog>
  );
}

/** Replaces the date or the time of value with text, and keeps the other part. */
function applyInput(value: Date, mode: DateTimePickerProps['mode'], text: string): Date {
  const { date, time } = INPUTS;
  const dateText = mode === 'date' ? text : format(value, date.pattern);
  const timeText = mode === 'time' ? text : format(value, time.pattern);
  return parse(`${dateText} ${timeText}`, `${date.pattern} ${time.pattern}`, value);
}

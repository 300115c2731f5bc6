import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../log-error.ts';
import type { DateTimePickerProps } from '../services.ts';

/** Uses the imperative API: the component resets the selection whenever a callback prop changes. */
export function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const getDateOptions = useEffectEvent(() => ({ value, maximumDate }));
  const reportSelection = useEffectEvent((selection?: Date) => {
    if (selection) onConfirm(selection);
    else onDismiss();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(selection?: Date): void {
      if (!isOpen) return;
      isOpen = false;
      reportSelection(selection);
    }

    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      onValueChange: (_event, selection) => handleClose(selection),
      onDismiss: () => handleClose(),
      onError: (error) => {
        logError(error);
        handleClose();
      },
    });

    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(mode).catch(logError);
      isOpen = false;
    };
  }, [mode]);

  return null;
}

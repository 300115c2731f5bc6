import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { FieldBox } from '../../ui/field.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';

type PickerButtonProps = {
  mode: 'date' | 'time';
  label: string;
  /** The formatted value; undefined when none is set. */
  text: string | undefined;
  value: Date;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
};

/** Looks like a field, and opens the system's date or time picker. */
export function PickerButton({ mode, label, text, value, isInvalid, onChange }: PickerButtonProps) {
  const { DateTimePicker, getCurrentTime } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const shownText = text ?? 'Not set';
  return (
    <>
      <Touchable
        label={`${label}: ${shownText}`}
        style={{ flexGrow: 1, flexShrink: 1 }}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <FieldBox isInvalid={isInvalid}>
          <Icon icon={mode === 'date' ? Calendar : Clock} color="textMuted" />
          <Text variant="input" color={text === undefined ? 'textMuted' : 'text'}>
            {shownText}
          </Text>
        </FieldBox>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          maximumDate={mode === 'date' ? getCurrentTime() : undefined}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Field, FieldBox } from '../../ui/field.tsx';
import { Icon } from '../../ui/icon.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { RadioList, type RadioListProps } from '../../ui/radio-list.tsx';

const MAX_OPTION_COUNT = 30;

type SelectFieldProps<Value> = RadioListProps<Value> & { hint?: string };

/** Looks like a field, and opens its options in a sheet. */
export function SelectField<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedOption = options.find((option) => option.value === value);
  const shownText = selectedOption?.label ?? 'Choose';
  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(searchText.toLowerCase()),
  );
  const hiddenCount = matches.length - MAX_OPTION_COUNT;

  function handleChange(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field label={label} hint={selectedOption?.description ?? hint}>
      <Touchable label={`${label}: ${shownText}`} onPress={() => setIsOpen(true)}>
        <FieldBox>
          <Text
            variant="input"
            color={value === undefined ? 'textMuted' : 'text'}
            style={{ flexGrow: 1 }}
          >
            {shownText}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          {options.length > MAX_OPTION_COUNT && (
            <SearchInput label="Search" value={searchText} onChange={setSearchText} />
          )}
          <RadioList
            label={label}
            options={matches.slice(0, MAX_OPTION_COUNT)}
            value={value}
            onChange={handleChange}
          />
          {matches.length === 0 && (
            <Text color="textMuted">Nothing matches. Try another name.</Text>
          )}
          {hiddenCount > 0 && <Text color="textMuted">Search to find {hiddenCount} more.</Text>}
        </Sheet>
      )}
    </Field>
  );
}

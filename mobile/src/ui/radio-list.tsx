import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './icon.tsx';
import { Column, Divider } from './layout.tsx';
import { ListRow } from './list-row.tsx';
import type { Option } from './segmented-control.tsx';
import { Touchable } from './touchable.tsx';

export type RadioListProps<Value> = {
  label: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            {index > 0 && <Divider />}
            <ListRow title={option.label} description={option.description}>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size={24}
                color={isSelected ? 'primary' : 'controlBorder'}
              />
            </ListRow>
          </Touchable>
        );
      })}
    </Column>
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { TextInput } from './text-input.tsx';
import { SPACING } from './theme/metrics.ts';

type SearchInputProps = { label: string; value: string; onChange: (value: string) => void };

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  return (
    <TextInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon icon={Search} color="textMuted" />}
      suffix={
        value !== '' && (
          <Column style={{ marginRight: -SPACING.md }}>
            <IconButton label="Clear search" icon={X} onPress={() => onChange('')} />
          </Column>
        )
      }
    />
  );
}

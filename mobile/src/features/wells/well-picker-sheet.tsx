import type { Well } from '@well/domain/records';
import { describeWell } from '@well/domain/text';
import { useIsFocused, useRouter } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { WellListItem } from '../../database/types.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { LinkRow, ListRow } from '../../ui/list-row.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { useWellList } from './use-well-list.ts';
import { searchWells } from './well-search.ts';

const MAX_ROW_COUNT = 6;

type WellPickerProps = { onSelect: (well: Well) => void };

function WellOptions({ items, onSelect }: WellPickerProps & { items: WellListItem[] }) {
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  if (items.length === 0)
    return <Text>You have no wells yet. Add one, and you will return here.</Text>;

  const matches = searchWells(items, searchText);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <Column>
      {items.length > MAX_ROW_COUNT && (
        <SearchInput label="Search wells or clients" value={searchText} onChange={setSearchText} />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map(({ well }) => (
        <LinkRow
          key={well.id}
          icon={Droplet}
          title={well.name}
          description={describeWell(well, formatter)}
          onPress={() => onSelect(well)}
        />
      ))}
      {matches.length === 0 && <ListRow title="No wells match" description="Try another name." />}
      {hiddenCount > 0 && <Text color="textMuted">Search to find {hiddenCount} more.</Text>}
    </Column>
  );
}

export function WellPickerSheet({
  onSelect,
  onDismiss,
}: WellPickerProps & { onDismiss: () => void }) {
  const router = useRouter();
  const query = useWellList();
  // A modal would cover the well form that "Add well" opens. It reappears with the new well.
  if (!useIsFocused()) return null;
  return (
    <Sheet title="Which well?" onDismiss={onDismiss}>
      {query.status === 'ready' ? (
        <WellOptions items={query.data} onSelect={onSelect} />
      ) : (
        <QueryFallback query={query} />
      )}
      <Button
        variant="secondary"
        label="Add well"
        icon={Plus}
        onPress={() => router.navigate('/wells/new?afterSave=back')}
      />
    </Sheet>
  );
}

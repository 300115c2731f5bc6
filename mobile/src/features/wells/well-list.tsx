import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { WellListItem } from '../../database/types.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LoadingState, MessageState } from '../../ui/message-state.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { MAIN_ACTION_HEIGHT, RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useWellOrder } from './use-well-order.ts';
import { WellCard } from './well-card.tsx';
import { WellOrderButton } from './well-order-button.tsx';
import { searchWells } from './well-search.ts';

export function WellList({ items }: { items: WellListItem[] }) {
  const router = useRouter();
  const colors = useColors();
  const [searchText, setSearchText] = useState('');
  const { isLoading, order, changeOrder } = useWellOrder();
  const addButton = (
    <Button label="Add well" icon={Plus} onPress={() => router.navigate('/wells/new')} />
  );

  if (items.length === 0) {
    return (
      <ScrollBody>
        <MessageState
          icon={Droplet}
          title="No wells yet"
          message="Add your well to measure its water level and keep its history. A name and a depth are enough."
        >
          {addButton}
        </MessageState>
      </ScrollBody>
    );
  }
  if (isLoading) return <LoadingState />;

  return (
    <>
      <Row style={[styles.item, { paddingRight: SPACING.xs }]}>
        <Column fill>
          <SearchInput
            label="Search wells or clients"
            value={searchText}
            onChange={setSearchText}
          />
        </Column>
        <WellOrderButton value={order} onChange={changeOrder} />
      </Row>
      <FlashList
        // Remounting resets the scroll offset, so that a new order starts at its first well.
        key={order}
        data={searchWells(items, searchText, order)}
        keyExtractor={({ well }) => well.id}
        renderItem={({ item }) => (
          <Column style={styles.item}>
            <WellCard item={item} />
          </Column>
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <MessageState
            icon={SearchX}
            tone="neutral"
            title="No wells match"
            message={`No well or client is called “${searchText.trim()}”.`}
          >
            <Button variant="secondary" label="Show all wells" onPress={() => setSearchText('')} />
          </MessageState>
        }
      />
      <Column style={[styles.floatingButton, { boxShadow: `0 6px 16px ${colors.shadow}` }]}>
        {addButton}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingBottom: MAIN_ACTION_HEIGHT + SPACING.xl },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADII.button,
  },
});

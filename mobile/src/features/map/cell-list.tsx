import { FlashList } from '@shopify/flash-list';
import type { MapCell } from '@well/domain/map';
import type { Formatter } from '@well/domain/units';
import { sortBy } from 'es-toolkit';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../platform/map/types.ts';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { LoadingState, MessageState } from '../../ui/message-state.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { CellSummary } from './cell-summary.tsx';
import { EMPTY_REGION_TEXT, formatDistance, ROUNDING_NOTE } from './cell-text.ts';
import { computeCellDistanceM, getCellKey } from './geography.ts';
import type { CellsResult } from './use-map-cells.ts';

/** name completes the phrase "2 km from". */
type Origin = Coordinates & { name: string };

function formatCellDistance(cell: MapCell, origin: Origin, formatter: Formatter): string {
  const distanceM = computeCellDistanceM(cell, origin);
  return distanceM === 0
    ? `Around ${origin.name}`
    : `${formatDistance(distanceM, formatter)} from ${origin.name}`;
}

function sortCells(cells: MapCell[], origin?: Origin): MapCell[] {
  if (!origin) return sortBy(cells, [(cell) => -cell.count]);
  const entries = cells.map((cell) => ({ ...cell, distanceM: computeCellDistanceM(cell, origin) }));
  return sortBy(entries, ['distanceM', 'cellSizeM']);
}

type CellListProps = {
  query: CellsResult['query'];
  origin?: Origin;
  /** Shown above the cells. */
  children: ReactNode;
};

export function CellList({ query, origin, children }: CellListProps) {
  const formatter = useFormatter();
  const cells = query.status === 'ready' ? sortCells(query.data.cells, origin) : [];
  const orderText = origin ? 'Nearest first.' : 'Use your location to see the nearest first.';
  return (
    <FlashList
      data={cells}
      keyExtractor={getCellKey}
      renderItem={({ item: cell }) => (
        <Column style={styles.item}>
          <Card>
            <CellSummary cell={cell} note={origin && formatCellDistance(cell, origin, formatter)} />
          </Card>
        </Column>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
          {children}
          {cells.length > 0 && (
            <Text variant="caption" color="textMuted">{`${orderText} ${ROUNDING_NOTE}`}</Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        <>
          {query.status === 'loading' && <LoadingState />}
          {query.status === 'ready' && <MessageState icon={Grid2x2} {...EMPTY_REGION_TEXT} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

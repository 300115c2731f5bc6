import type { MapCell } from '@well/domain/map';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { CellSummary } from './cell-summary.tsx';
import { EMPTY_REGION_TEXT, ROUNDING_NOTE } from './cell-text.ts';
import type { CellsResult } from './use-map-cells.ts';

/** Below this zoom even an 8 km cell is too small to see. */
const MIN_LEGIBLE_ZOOM = 6;

type SelectionDetailsProps = { cell?: MapCell; result: CellsResult; zoom: number };

/** Shows the selected cell, or says why there is none. */
export function SelectionDetails({
  cell,
  result: { cells, query, hasResponse },
  zoom,
}: SelectionDetailsProps) {
  const formatter = useFormatter();
  if (cell) {
    const note = `${ROUNDING_NOTE} Updated ${formatter.formatDate(cell.updatedAt)}.`;
    return <CellSummary cell={cell} note={note} />;
  }
  if (cells.length > 0) {
    return (
      <Text color="textMuted">
        {zoom < MIN_LEGIBLE_ZOOM
          ? 'Zoom in or use your location to see areas.'
          : 'Tap a square to see its water levels.'}
      </Text>
    );
  }
  if (query.status === 'error') return null;
  // Later requests keep the text: a new panel height resizes the map, which starts a request.
  if (!hasResponse) return <Text color="textMuted">Loading areas…</Text>;
  return (
    <Column accessible gap="xs">
      <Text variant="subheading">{EMPTY_REGION_TEXT.title}</Text>
      <Text color="textMuted">{EMPTY_REGION_TEXT.message}</Text>
    </Column>
  );
}

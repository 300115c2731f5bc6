import type { AcceptedRow } from '@well/domain/import';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';

export type ImportWriter = ReturnType<typeof useImportWriter>;

/** Saves and undoes one import. After a failure, either action resumes at the failed batch. */
export function useImportWriter(wellId: string) {
  const { measurements } = useDatabase();
  const [rows, setRows] = useState<AcceptedRow[]>([]);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [deletedCount, setDeletedCount] = useState(0);

  const saveAction = useAsyncAction((confirmedRows: AcceptedRow[]) => {
    setRows(confirmedRows);
    return measurements.insertInBatches(
      confirmedRows.slice(savedIds.length).map(({ measurement }) => ({ ...measurement, wellId })),
      (batchIds) => setSavedIds((ids) => ids.concat(batchIds)),
    );
  });

  const undoAction = useAsyncAction(async () => {
    await measurements.markManyDeleted(savedIds, (batchIds) =>
      setDeletedCount((count) => count + batchIds.length),
    );
    // No batch reports a record that another device has already deleted.
    setDeletedCount(savedIds.length);
  });

  function resetWriter() {
    setRows([]);
    setSavedIds([]);
    setDeletedCount(0);
  }

  return { rows, savedCount: savedIds.length, deletedCount, saveAction, undoAction, resetWriter };
}

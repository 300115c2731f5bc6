import type { AcceptedRow } from '@well/domain/import';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { writeInBatches } from './write-in-batches.ts';

export type ImportWriter = ReturnType<typeof useImportWriter>;

/** Saves and undoes one import. After a failure, either action resumes at the failed batch. */
export function useImportWriter(wellId: string) {
  const { measurements } = useDatabase();
  const [rows, setRows] = useState<AcceptedRow[]>([]);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [deletedCount, setDeletedCount] = useState(0);

  const saveAction = useAsyncAction((confirmedRows: AcceptedRow[]) => {
    setRows(confirmedRows);
    return writeInBatches(confirmedRows.slice(savedIds.length), async (batch) => {
      const records = await measurements.insertMany(
        batch.map(({ measurement }) => ({ ...measurement, wellId })),
      );
      setSavedIds((ids) => ids.concat(records.map(({ id }) => id)));
    });
  });

  const undoAction = useAsyncAction(() =>
    writeInBatches(savedIds.slice(deletedCount), async (ids) => {
      await measurements.markManyDeleted(ids);
      setDeletedCount((count) => count + ids.length);
    }),
  );

  function resetWriter() {
    setRows([]);
    setSavedIds([]);
    setDeletedCount(0);
  }

  return { rows, savedCount: savedIds.length, deletedCount, saveAction, undoAction, resetWriter };
}

import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { defer } from 'rxjs';
import { readExportRecords } from '../../database/archive/export-content.ts';
import { useDatabase } from '../../database/database-context.ts';
import { useQuery } from '../common/use-query.ts';

/** Counts the records of an export once, on mount. */
export function useRecordCounts() {
  const database = useDatabase();
  return useQuery(
    useMemo(
      () => defer(async () => mapValues(await readExportRecords(database), ({ length }) => length)),
      [database],
    ),
  );
}

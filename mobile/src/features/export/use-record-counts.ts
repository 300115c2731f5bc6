import { mapValues, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { defer } from 'rxjs';
import { readExportRecords } from '../../database/archive/export-content.ts';
import { useDatabase } from '../../database/database-context.ts';
import type { Database } from '../../database/types.ts';
import { useQuery } from '../common/use-query.ts';

async function countRecords(database: Database) {
  const records = await readExportRecords(database);
  return {
    ...mapValues(records, ({ length }) => length),
    pumpingTestReadings: sumBy(records.pumpingTests, ({ readings }) => readings.length),
  };
}

/** Counts the records of an export once, on mount. */
export function useRecordCounts() {
  const database = useDatabase();
  return useQuery(useMemo(() => defer(() => countRecords(database)), [database]));
}

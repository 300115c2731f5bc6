import { useEffect } from 'react';
import { useDatabase } from '../../mobile/src/database/database-context.ts';
import type { Database } from '../../mobile/src/database/types.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { loadSampleWells } from '../sample-data/load-sample-wells.ts';

declare global {
  interface Window {
    dev?: {
      controls: DevControls;
      database: Database;
      loadSampleWells: () => Promise<Record<string, string>>;
    };
  }
}

/** Sets `window.dev` once the database is open, for Playwright and the browser's console. */
export function WindowApi({ controls }: { controls: DevControls }) {
  const database = useDatabase();
  useEffect(() => {
    window.dev = {
      controls,
      database,
      loadSampleWells: () => loadSampleWells(database, new Date()),
    };
  }, [controls, database]);
  return null;
}

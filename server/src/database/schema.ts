import type { AccountTables } from '../accounts/tables.ts';
import type { MapTables } from '../map/tables.ts';
import type { PurchaseTables } from '../purchases/tables.ts';
import type { SyncTables } from '../sync/tables.ts';

/** The tables as they are after the last migration. */
export type DatabaseSchema = AccountTables &
  MapTables &
  PurchaseTables &
  SyncTables & {
    /** Holds one row. epoch is a random identifier of this database's history. */
    metadata: { epoch: string };
  };

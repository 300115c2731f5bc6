/** The tables as they are after the last migration. */
export type DatabaseSchema = {
  /** Holds one row. epoch is a random identifier of this database's history. */
  metadata: { epoch: string };
};

import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

let context: DatabaseTestContext;
let database: Database;

beforeEach(async () => {
  context = createDatabaseTestContext();
  database = await context.openDatabase();
});
afterEach(() => context.dispose());

it('marks only the given records as deleted, and ignores an unknown id', async () => {
  const { id: wellId } = await database.wells.insert(buildWellContent());
  const content = buildMeasurementContent({ wellId });
  const [kept, ...deleted] = await database.measurements.insertMany([content, content, content]);

  await database.measurements.markManyDeleted([...deleted.map(({ id }) => id), 'unknown']);

  expect(await firstValueFrom(database.measurements.observeByWell(wellId))).toEqual([kept]);
});

import type { Measurement, Well } from '@well/domain/records';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

let testContext: DatabaseTestContext;
let database: Database;
let well: Well;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  well = await database.wells.insert(buildWellContent());
});
afterEach(() => testContext.dispose());

function insertMeasurement(overrides: Partial<Measurement> = {}) {
  return database.measurements.insert(buildMeasurementContent({ wellId: well.id, ...overrides }));
}

function readWell() {
  return firstValueFrom(database.wells.observeById(well.id));
}

function readMeasurements() {
  return firstValueFrom(database.measurements.observeByWell(well.id));
}

describe('insert', () => {
  it('rejects a record that the domain schema rejects', async () => {
    await expect(insertMeasurement({ valueM: -1 })).rejects.toThrow('valueM');
  });

  it('stores no record of a batch that contains an invalid one', async () => {
    const contents = [1, NaN].map((valueM) => buildMeasurementContent({ wellId: well.id, valueM }));

    await expect(database.measurements.insertMany(contents)).rejects.toThrow('valueM');

    expect(await readMeasurements()).toEqual([]);
  });

  it('rejects a measurement of an unknown well', async () => {
    await expect(database.measurements.insert(buildMeasurementContent())).rejects.toThrow('wellId');
  });

  it('rejects a measurement of a deleted well', async () => {
    await database.wells.markDeleted(well.id);

    await expect(insertMeasurement()).rejects.toThrow('wellId');
  });
});

describe('update', () => {
  it.each([
    ['has advanced', '2026-06-16T00:00:00.000Z', '2026-06-16T00:00:00.000Z'],
    ['is unchanged', '2026-06-15T12:00:00.000Z', '2026-06-15T12:00:00.001Z'],
    ['was set back', '2020-01-01T00:00:00.000Z', '2026-06-15T12:00:00.001Z'],
  ])('increases updatedAt when the clock %s', async (_description, currentTime, expected) => {
    testContext.setCurrentTime(currentTime);

    expect((await database.wells.update(well.id, { name: 'Barn' })).updatedAt).toBe(expected);
  });

  it('assigns a new writeId', async () => {
    expect((await database.wells.update(well.id, { name: 'Barn' })).writeId).not.toBe(well.writeId);
  });

  it('removes a field whose value is undefined', async () => {
    await database.wells.update(well.id, { notes: 'Locked cap' });

    await database.wells.update(well.id, { notes: undefined });

    expect(await readWell()).not.toHaveProperty('notes');
  });

  it('keeps a field whose key is absent', async () => {
    await database.wells.update(well.id, { pumpIntakeM: 0 });

    await database.wells.update(well.id, { notes: undefined });

    expect(await readWell()).toHaveProperty('pumpIntakeM', 0);
  });

  it('applies both of two concurrent updates', async () => {
    await Promise.all([
      database.wells.update(well.id, { name: 'Barn' }),
      database.wells.update(well.id, { airTempC: 9 }),
    ]);

    expect(await readWell()).toMatchObject({ name: 'Barn', airTempC: 9 });
  });

  it('rejects an invalid change', async () => {
    await expect(database.wells.update(well.id, { name: undefined })).rejects.toThrow('name');
  });

  it('rejects a change to a deleted record', async () => {
    await database.wells.markDeleted(well.id);

    await expect(database.wells.update(well.id, { name: 'Barn' })).rejects.toThrow('is deleted');
  });

  it('rejects a change of wellId', async () => {
    const { id } = await insertMeasurement();
    const { id: wellId } = await database.wells.insert(buildWellContent());

    await expect(database.measurements.update(id, { wellId })).rejects.toThrow('must remain');
  });
});

describe('queries', () => {
  it('order measurements by instant across UTC offsets', async () => {
    const later = await insertMeasurement({ takenAt: '2026-06-01T08:00:00-05:00' });
    const earlier = await insertMeasurement({ takenAt: '2026-06-01T12:00:00+03:00' });

    expect(await readMeasurements()).toEqual([earlier, later]);
  });

  it('omit the measurements of other wells', async () => {
    const otherWell = await database.wells.insert(buildWellContent());
    await insertMeasurement({ wellId: otherWell.id });

    expect(await readMeasurements()).toEqual([]);
  });

  it('emit after an insert and after a delete', async () => {
    const listener = vi.fn();
    database.measurements.observeByWell(well.id).subscribe(listener);

    const measurement = await insertMeasurement();
    await vi.waitFor(() => expect(listener).toHaveBeenLastCalledWith([measurement]));
    await database.measurements.markDeleted(measurement.id);
    await vi.waitFor(() => expect(listener).toHaveBeenLastCalledWith([]));
  });

  it('hide a deleted well and its measurements', async () => {
    const { id } = await insertMeasurement();

    await database.wells.markDeleted(well.id);

    expect(await readWell()).toBeNull();
    expect(await readMeasurements()).toEqual([]);
    expect(await firstValueFrom(database.measurements.observeById(id))).toBeNull();
  });

  it('show the measurements of a restored well, except those deleted individually', async () => {
    const expected = await insertMeasurement();
    await database.measurements.markDeleted((await insertMeasurement()).id);
    await database.wells.markDeleted(well.id);

    await database.wells.restore(well.id);

    expect(await readMeasurements()).toEqual([expected]);
  });
});

describe('after a storage failure', () => {
  it('an insert succeeds on retry without a duplicate', async () => {
    testContext.failStatements(/^INSERT.*measurements/);
    await expect(insertMeasurement()).rejects.toThrow('disk I/O error');
    testContext.clearFailures();

    const expected = await insertMeasurement();

    expect(await readMeasurements()).toEqual([expected]);
  });

  describe.each([
    ['an update', () => database.wells.update(well.id, { name: 'Barn' }), 'Barn'],
    ['a delete', () => database.wells.markDeleted(well.id), undefined],
  ])('%s', (_description, writeWell, expectedName) => {
    beforeEach(async () => {
      testContext.failStatements(/^INSERT.*wells/);
      await expect(writeWell()).rejects.toThrow('disk I/O error');
      testContext.clearFailures();
    });

    it('has left the record unchanged', async () => {
      expect(await readWell()).toEqual(well);
    });

    it('succeeds on retry', async () => {
      await writeWell();

      expect((await readWell())?.name).toBe(expectedName);
    });
  });

  it('a query succeeds on retry', async () => {
    const expected = await insertMeasurement();
    testContext.failStatements(/^SELECT.*measurements/);
    await expect(readMeasurements()).rejects.toThrow('disk I/O error');
    testContext.clearFailures();

    expect(await readMeasurements()).toEqual([expected]);
  });
});

describe('settings', () => {
  it('are empty at first', async () => {
    expect(await firstValueFrom(database.settings.observe())).toStrictEqual({});
  });

  it('emit the merged result of concurrent updates', async () => {
    const listener = vi.fn();
    database.settings.observe().subscribe(listener);

    await Promise.all([
      database.settings.update({ unitSystem: 'us' }),
      database.settings.update({ defaultFlowUnit: 'gpm' }),
    ]);

    const expected = { unitSystem: 'us', defaultFlowUnit: 'gpm' };
    await vi.waitFor(() => expect(listener).toHaveBeenLastCalledWith(expected));
  });

  it('reject an invalid value', async () => {
    const changes = { disclaimerAcceptedAt: 'today' };

    await expect(database.settings.update(changes)).rejects.toThrow('disclaimerAcceptedAt');
  });
});

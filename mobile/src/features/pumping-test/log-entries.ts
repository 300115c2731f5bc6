// Each function writes the log first and the test last, so a repeat after a crash completes it.
import { computeYieldValues } from '@well/domain/pumping-test';
import {
  type Measurement,
  type PumpingTest,
  type RecordContent,
  type Well,
} from '@well/domain/records';
import { pickBy } from 'es-toolkit';
import { firstValueFrom } from 'rxjs';
import type { Database } from '../../database/types.ts';
import { formatTestTimestamp } from './time-text.ts';

type LogEntry = Omit<RecordContent<Measurement>, 'turbid' | 'note'>;

export type TestFields = Partial<RecordContent<PumpingTest>>;
type EntryKey = Pick<LogEntry, 'wellId' | 'kind' | 'takenAt'>;

function getYieldKey(test: PumpingTest): EntryKey {
  if (test.pumpingDurationS === undefined) throw new TypeError('pumpingDurationS is required');
  const takenAt = formatTestTimestamp(test, test.pumpingDurationS);
  return { wellId: test.wellId, kind: 'yield', takenAt };
}

async function findEntry(database: Database, key: EntryKey): Promise<Measurement | undefined> {
  const entries = await firstValueFrom(database.measurements.observeByWell(key.wellId));
  return entries.find(
    ({ kind, takenAt }) => kind === key.kind && Date.parse(takenAt) === Date.parse(key.takenAt),
  );
}

async function upsertEntry(database: Database, entry: LogEntry): Promise<void> {
  const { measurements } = database;
  const storedEntry = await findEntry(database, entry);
  if (storedEntry) await measurements.update(storedEntry.id, entry);
  else await measurements.insert({ ...entry, turbid: false, note: 'From a pumping test' });
}

export async function logStaticLevel(
  database: Database,
  test: PumpingTest,
  well: Well,
): Promise<void> {
  if (!test.pendingStaticLevel) return;
  const isAcoustic = test.pendingStaticLevel.method === 'acoustic';
  await upsertEntry(database, {
    ...test.pendingStaticLevel,
    ...(isAcoustic && { airTempC: test.airTempC, soundSpeedFactor: well.soundSpeedFactor }),
    wellId: test.wellId,
    kind: 'static_level',
    takenAt: test.startedAt,
    valueM: test.staticLevelM,
  });
  await database.pumpingTests.update(test.id, { pendingStaticLevel: undefined });
}

/** The yield is logged only now, so that it includes corrections made during the recovery. */
export async function finishTest(database: Database, test: PumpingTest): Promise<void> {
  await upsertEntry(database, {
    ...getYieldKey(test),
    ...computeYieldValues(test),
    method: 'calculated',
  });
  await database.pumpingTests.update(test.id, { isFinished: true });
}

/** Writes only the values that differ, which preserves the user's other edits and a deletion. */
async function correctYield(database: Database, test: PumpingTest, fields: TestFields) {
  const entry = await findEntry(database, getYieldKey(test));
  if (!entry) return;
  const previousValues = computeYieldValues(test);
  const changes = pickBy(
    computeYieldValues({ ...test, ...fields }),
    (value, name) => value !== previousValues[name],
  );
  if (Object.keys(changes).length > 0) await database.measurements.update(entry.id, changes);
}

/** Applies getCorrection to test and, once it is finished, to its yield in the log. */
export async function correctTest(
  database: Database,
  test: PumpingTest,
  getCorrection: (test: PumpingTest) => TestFields,
): Promise<void> {
  if (test.isFinished && test.pumpingDurationS !== undefined) {
    await correctYield(database, test, getCorrection(test));
  }
  await database.pumpingTests.update(test.id, getCorrection);
}

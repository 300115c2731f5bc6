// Each function writes the log first and marks the test last, so a repeat after a crash completes it.
import { listPumpingReadings } from '@well/domain/pumping-schedule';
import {
  type Measurement,
  type PumpingTest,
  type RecordContent,
  type Well,
} from '@well/domain/records';
import { round } from 'es-toolkit';
import { firstValueFrom } from 'rxjs';
import type { Database } from '../../database/types.ts';
import { formatTestTimestamp } from './time-text.ts';

type LogEntry = Omit<RecordContent<Measurement>, 'turbid' | 'note'>;

/** kind and takenAt identify the entry that an earlier attempt has inserted. */
async function upsertEntry({ measurements }: Database, entry: LogEntry): Promise<void> {
  const storedEntries = await firstValueFrom(measurements.observeByWell(entry.wellId));
  const storedEntry = storedEntries.find(
    ({ kind, takenAt }) => kind === entry.kind && Date.parse(takenAt) === Date.parse(entry.takenAt),
  );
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
  if (test.pumpingDurationS === undefined) throw new TypeError('pumpingDurationS is required');
  const finalReading = listPumpingReadings(test).at(-1);
  await upsertEntry(database, {
    wellId: test.wellId,
    kind: 'yield',
    takenAt: formatTestTimestamp(test, test.pumpingDurationS),
    flowM3h: test.flowM3h,
    valueM: finalReading?.levelM,
    // The run time belongs to the dynamic level, which a gap can separate from the stop.
    pumpRunMin: round((finalReading?.elapsedS ?? test.pumpingDurationS) / 60, 1),
    method: 'calculated',
    confidence: test.isFlowEstimated ? 'medium' : 'high',
  });
  await database.pumpingTests.update(test.id, { isFinished: true });
}

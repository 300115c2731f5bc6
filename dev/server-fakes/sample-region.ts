import { randomUUID } from 'node:crypto';
import type { Measurement, Well } from '@well/domain/records';
import type { CollectionName } from '@well/domain/sync';
import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../../server/src/database/open-database.ts';
import type { MapServices } from '../../server/src/map/recompute-map-cells.ts';
import { listSampleSites, type SampleSite } from './sample-sites.ts';

const USER_ID = '00000000-0000-4000-8000-5a3b1e000000';
const READINGS_PER_YEAR = 4;
const SEASON_AMPLITUDE_M = 0.3;

function createMetadata(time: Date) {
  return { id: randomUUID(), writeId: randomUUID(), updatedAt: time.toISOString(), deleted: false };
}

function createLevels(site: SampleSite, wellId: string, time: Date): Measurement[] {
  const readingCount = site.trendMPerYear === null ? 1 : 2 * READINGS_PER_YEAR + 1;
  return Array.from({ length: readingCount }, (_, index) => {
    const ageYears = index / READINGS_PER_YEAR;
    const seasonM = SEASON_AMPLITUDE_M * Math.sin(2 * Math.PI * ageYears);
    return {
      ...createMetadata(time),
      wellId,
      kind: 'static_level',
      takenAt: new Date(time.getTime() - ageYears * daysInYear * millisecondsInDay).toISOString(),
      valueM: site.levelM - (site.trendMPerYear ?? 0) * ageYears + seasonM,
      method: 'manual',
      confidence: 'high',
      turbid: false,
    };
  });
}

async function insertRecords(
  database: Database,
  collection: CollectionName,
  records: { id: string; wellId?: string }[],
): Promise<void> {
  const rows = records.map((record, index) => ({
    ownerId: USER_ID,
    id: record.id,
    wellId: record.wellId ?? null,
    changeTimestamp: index + 1,
    content: JSON.stringify(record),
  }));
  await database.insertInto(collection).values(rows).execute();
}

/** Creates or replaces an engineer who shares many clients' wells. recomputeMapCells publishes them. */
export async function insertSampleRegion({ database, getCurrentTime }: MapServices): Promise<void> {
  const time = getCurrentTime();
  const wells: Well[] = [];
  const measurements: Measurement[] = [];
  for (const [index, site] of listSampleSites().entries()) {
    const well: Well = {
      ...createMetadata(time),
      name: `Well ${index + 1}`,
      type: 'private',
      clientLabel: `Client ${index + 1}`,
      lat: site.lat,
      lon: site.lon,
      totalDepthM: 2.5 * site.levelM,
      createdAt: time.toISOString(),
    };
    wells.push(well);
    measurements.push(...createLevels(site, well.id, time));
  }
  const sharingSetting = { ...createMetadata(time), id: 'shareToMap', value: true };

  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('id', '=', USER_ID).execute();
    await transaction
      .insertInto('users')
      .values({
        id: USER_ID,
        email: 'sample-region@example.com',
        displayName: 'Sample region',
        isEmailVerified: 0,
        createdAtMs: time.getTime(),
      })
      .execute();
    await insertRecords(transaction, 'settings', [sharingSetting]);
    await insertRecords(transaction, 'wells', wells);
    await insertRecords(transaction, 'measurements', measurements);
  });
}

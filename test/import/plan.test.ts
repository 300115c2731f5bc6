import type { ImportOptions } from '@well/domain/import';
import { createFormatter } from '@well/domain/units';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatMeasurementsCsv } from '../../domain/src/export/log-csv.ts';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { planFile } from './support/import-file.ts';

afterEach(() => vi.unstubAllEnvs());

describe('timestamps', () => {
  it.each([
    ['2024-03-01', '2024-03-01T00:00:00+00:00'],
    ['20240301', '2024-03-01T00:00:00+00:00'],
    ['45352,75', '2024-03-01T18:00:00+00:00'],
    ['1-Mar-24', '2024-03-01T00:00:00+00:00'],
    ['March 1, 2024 12:05 AM', '2024-03-01T00:05:00+00:00'],
    ['1.3.68 1:05 pm', '1968-03-01T13:05:00+00:00'],
    ['2024-03-01T08:15:30.250+0530', '2024-03-01T08:15:30+05:30'],
    ['2024-03-01 08:15 PST', '2024-03-01T08:15:00-08:00'],
  ])('reads %s as %s', async (cell, takenAt) => {
    const { measurements } = await planFile(`Date;Level\n${cell};12`, { dateOrder: 'dmy' });
    expect(measurements).toMatchObject([{ takenAt }]);
  });

  it('joins date, time and time zone columns', async () => {
    const { measurements } = await planFile('Date,Time,TZ,Level\n2024-07-01,9:22,CEST,12');
    expect(measurements).toMatchObject([{ takenAt: '2024-07-01T09:22:00+02:00' }]);
  });

  it('gives each date the offset that the device had then', async () => {
    vi.stubEnv('TZ', 'America/Denver');
    const { measurements } = await planFile('2024-01-01,12\n2024-07-01,12', {
      utcOffset: undefined,
    });
    expect(measurements).toMatchObject([
      { takenAt: '2024-01-01T00:00:00-07:00' },
      { takenAt: '2024-07-01T00:00:00-06:00' },
    ]);
  });
});

describe('values', () => {
  it.each<[string, Partial<ImportOptions>, number]>([
    ['0', {}, 0],
    ['12,5 m', {}, 12.5],
    ['154', { lengthUnit: 'cm' }, 1.54],
    ['1,234', { decimalSeparator: ',' }, 1.234],
    ['1,234', { decimalSeparator: '.', lengthUnit: 'cm' }, 12.34],
    ['-12.5', { isDepthNegated: true }, 12.5],
    ['10', { lengthUnit: 'ft', reference: { type: 'ground', casingTopHeightM: 0.5 } }, 3.548],
    ['88.2', { reference: { type: 'elevation', casingTopElevationM: 100.5 } }, 12.3],
  ])('reads %s with %j as %d m', async (cell, options, valueM) => {
    expect((await planFile(`Date;Level\n2024-03-01;${cell}`, options)).measurements).toMatchObject([
      { valueM },
    ]);
  });

  it('reads "Dry" as a status without a depth', async () => {
    const { measurements } = await planFile('Date,Level\n2024-03-01,Dry\n2024-04-01,12');
    expect(measurements[0]).toMatchObject({ levelStatus: 'dry', valueM: undefined });
  });

  it('flags only a level below the bottom', async () => {
    const { acceptedRows } = await planFile('2024-03-01,40\n2024-04-01,40.01');
    expect(acceptedRows.map(({ isBelowBottom }) => isBelowBottom)).toEqual([false, true]);
  });

  it('does not read a flow as a level when both share a column', async () => {
    const { measurements } = await planFile('2024-03-01,Static,12\n2024-03-01,Yield,50', {
      mapping: { dateColumnIndex: 0, kindColumnIndex: 1, valueColumnIndex: 2, flowColumnIndex: 2 },
      flowUnit: 'lpm',
    });
    expect(measurements).toMatchObject([
      { kind: 'static_level', valueM: 12 },
      { kind: 'yield', flowM3h: 3, valueM: undefined },
    ]);
  });
});

describe('rejected rows', () => {
  it.each([
    [',12', 'missing_date'],
    ['2024-02-30,12', 'invalid_date'],
    ['01/02/2024,12', 'invalid_date'],
    ['2024-04-01 25:00,12', 'invalid_time'],
    ['2024-04-01 08:00 IST,12', 'unknown_time_zone'],
    ['2027-01-09,12', 'future_date'],
    ['2024-04-01,', 'missing_value'],
    ['2024-04-01,>12', 'invalid_number'],
    ['2024-04-01,"1,234"', 'invalid_number'],
    ['2024-04-01,12 ft', 'unit_mismatch'],
    ['2024-04-01,-9999', 'above_casing_top'],
    ['2024-04-01,9999', 'out_of_range'],
    ['2024-04-01,12,5', 'misaligned_cells'],
  ])('lists %s as %s', async (line, reason) => {
    expect((await planFile(`Date,Level\n2024-03-01,12\n\n${line}`)).rejectedRows).toMatchObject([
      { rowNumber: 4, reason },
    ]);
  });

  it.each([
    ['Unit', 'm', 'ft', 'unit_mismatch'],
    ['Status', '', 'pumping', 'unknown_status'],
    ['Type', 'static', 'pH', 'unknown_kind'],
  ])('checks the column %s in each row', async (header, validCell, cellText, reason) => {
    const text = `Date,Level,${header}\n2024-03-01,12,${validCell}\n2024-04-01,12,${validCell}\n2024-05-01,7,${cellText}`;
    expect((await planFile(text)).rejectedRows).toEqual([{ rowNumber: 4, reason, cellText }]);
  });
});

describe('duplicates', () => {
  it('skips a repeated row', async () => {
    const plan = await planFile('2024-03-01,12\n2024-03-01,12');

    expect(plan).toMatchObject({ duplicateCount: 1, measurements: [{ valueM: 12 }] });
  });

  it('keeps another value of the same day', async () => {
    const plan = await planFile('2024-03-01,12\n2024-03-01,13');

    expect(plan).toMatchObject({
      duplicateCount: 0,
      measurements: [{ valueM: 12 }, { valueM: 13 }],
    });
  });

  it('skips a rounded copy of a stored measurement in another offset', async () => {
    const stored = buildMeasurement({ takenAt: '2024-03-01T10:00:00+02:00', valueM: 12.346 });
    expect(await planFile('2024-03-01 08:00,12.35', {}, [stored])).toMatchObject({
      duplicateCount: 1,
      measurements: [],
    });
  });
});

it.each(['.', ','] as const)(
  'reads the app’s own export with the separator "%s"',
  async (decimalSeparator) => {
    const well = buildWell();
    const takenAt = '2024-03-01T08:15:00+02:00';
    const expected = [
      { takenAt, kind: 'static_level', valueM: 12.345, method: 'acoustic', confidence: 'low' },
      { takenAt, kind: 'static_level', valueM: undefined, levelStatus: 'dry' },
      { takenAt, kind: 'dynamic_level', valueM: 20, turbid: true, note: 'Sand; "grey",\nfine' },
      { takenAt, kind: 'depth', valueM: 39.5 },
      { takenAt, kind: 'yield', valueM: 21, flowM3h: 3.6 },
    ] as const;
    const formatter = createFormatter(
      { unitSystem: 'metric', flowUnit: 'lpm' },
      { regionCode: null, decimalSeparator },
    );
    const records = expected.map((fields) => buildMeasurement({ ...fields, wellId: well.id }));
    const text = formatMeasurementsCsv([well], records, { formatter, decimalSeparator });

    const { measurements } = await planFile(text, { decimalSeparator, flowUnit: 'lpm' });

    expect(measurements).toMatchObject(expected);
  },
);

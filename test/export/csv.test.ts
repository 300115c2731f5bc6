import { formatMeasurementsCsv, formatServiceEventsCsv, formatWellsCsv } from '@well/domain/export';
import { createFormatter, resolveUnitPreferences, type DecimalSeparator } from '@well/domain/units';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { buildMeasurement, buildWell } from '../support/factories.ts';

const well = buildWell();

function buildOptions(regionCode = 'GB', decimalSeparator: DecimalSeparator = '.') {
  const units = resolveUnitPreferences({}, regionCode);
  return { formatter: createFormatter(units, { regionCode, decimalSeparator }), decimalSeparator };
}

const parseRows = (csv: string, delimiter = ',') =>
  Papa.parse(csv, { header: true, delimiter }).data;

it('starts with a BOM', () => {
  expect(formatWellsCsv([], buildOptions())).toMatch(/^\uFEFFWell,Type,/);
});

it.each([
  ['.', ',', '-0.45'],
  [',', ';', '-0,45'],
] as const)(
  'keeps a negative number numeric with the separator "%s"',
  (separator, delimiter, expected) => {
    const csv = formatWellsCsv(
      [buildWell({ casingTopHeightM: -0.45 })],
      buildOptions('DE', separator),
    );

    expect(parseRows(csv, delimiter)).toMatchObject([{ 'Casing top above ground (m)': expected }]);
  },
);

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', ' =1', '=1\n2', '-1\n+2'])(
  'neutralises the formula %j',
  (notes) => {
    const csv = formatWellsCsv([buildWell({ notes })], buildOptions());

    expect(parseRows(csv)).toMatchObject([{ Notes: `'${notes}` }]);
  },
);

it('keeps quotes, delimiters and line breaks in one cell', () => {
  const notes = '6" casing, steel;\nnew cap';

  expect(parseRows(formatWellsCsv([buildWell({ notes })], buildOptions()))).toMatchObject([
    { Notes: notes },
  ]);
});

it.each([
  [3.048, '10'],
  [0, '0'],
  [undefined, ''],
])('writes valueM %s as "%s" in US units', (valueM, expected) => {
  const csv = formatMeasurementsCsv(
    [well],
    [buildMeasurement({ wellId: well.id, valueM })],
    buildOptions('US'),
  );

  expect(parseRows(csv)).toMatchObject([{ 'Depth below casing top (ft)': expected }]);
});

it('writes the local time of the site', () => {
  const event = {
    ...buildMeasurement({ wellId: well.id }),
    kind: 'cleaning',
    occurredAt: '2026-06-01T23:30:00-07:00',
  } as const;

  expect(parseRows(formatServiceEventsCsv([well], [event], buildOptions()))).toMatchObject([
    { Well: 'Garden well', Date: '2026-06-01', Time: '23:30:00', 'UTC offset': 'UTC-07:00' },
  ]);
});

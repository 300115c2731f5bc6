import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT, MAX_UNPACKED_BYTE_COUNT } from '@well/domain/import';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildHourlyCsv, buildWorkbook } from './support/build-files.ts';
import { planFile, previewFile } from './support/import-file.ts';

describe('data rows', () => {
  it.each([
    ['no header', '2024-03-01,12.5\n2024-04-01,13'],
    ['a byte order mark', '\uFEFF2024-03-01,12.5\n2024-04-01,13'],
    [
      'title rows',
      'Levels, north, 2024\nPrinted;2024-05-01\nDate;Level\n2024-03-01;12.5\n2024-04-01;13',
    ],
    [
      'comments and empty rows',
      '# Tape\nDate,Level\n2024-03-01,12.5\n,\n\n# New tape\n2024-04-01,13\n',
    ],
    ['column definitions', 'lev_dt\tlev_va\n10d\t12s\n2024-03-01\t12.5\n2024-04-01\t13'],
    ['a unit row', 'Date,Level\n,ft\n2024-03-01,12.5\n2024-04-01,13'],
    ['a repeated header', 'Date,Level\n2024-03-01,12.5\nDate,Level\n2024-04-01,13'],
    ['a closing line', 'Date,Level\n2024-03-01,12.5\n2024-04-01,13\nEnd of file'],
    ['mixed line ends', 'Date,Level\r\n2024-03-01,12.5\n2024-04-01,13\r\n'],
  ])('are found in a file with %s', async (_, text) => {
    expect((await previewFile(text)).rows).toEqual([
      ['2024-03-01', '12.5'],
      ['2024-04-01', '13'],
    ]);
  });

  it.each(['#DIV/0!', '#####', 'unknown'])('include a row whose date is %s', async (cell) => {
    const { rowNumbers } = await previewFile(`Date,Level\n${cell},12.5\n\n2024-04-01,13`);
    expect(rowNumbers).toEqual([2, 4]);
  });

  it('include a first row with a status and an invalid date', async () => {
    const { rowNumbers } = await previewFile('Date,Level\nspring,dry\n2024-03-01,12');
    expect(rowNumbers).toEqual([2, 3]);
  });

  it('form a second table below a different unit row', async () => {
    const { tables } = await previewFile(
      'Date,Level\n,m\n2024-03-01,12\nDate,Level\n,ft\n2024-04-01,39',
    );
    expect(tables.map(({ headers }) => headers[1])).toEqual(['Level m', 'Level ft']);
  });

  it('form a second table below a different header', async () => {
    const { tables } = await previewFile(
      'Date,Level (m)\n2024-03-01,12\nDate,Level (ft)\n2024-04-01,39',
    );
    expect(tables.map(({ rowNumbers }) => rowNumbers)).toEqual([[2], [4]]);
  });
});

describe('the suggested mapping', () => {
  it.each([
    ['skips a temperature', 'Date,Water temp,Depth\n2024-03-01,8.5,12', 0, 2],
    ['prefers a written date to a five-digit id', 'Id,When,Level\n45001,2024-03-01,12', 1, 2],
    [
      'prefers the level from the casing top',
      'Date,Level (datum),Level (TOC)\n2024-03-01,88,12',
      0,
      2,
    ],
    ['leaves two unnamed number columns open', '2024-03-01,12,5', 0, undefined],
  ])('%s', async (_, text, dateColumnIndex, valueColumnIndex) => {
    expect((await previewFile(text)).suggestedMapping).toMatchObject({
      dateColumnIndex,
      valueColumnIndex,
    });
  });
});

it.each(['#2 North', '#1A', '#MW-3'])(
  'does not take the well name "%s" for a comment',
  async (name) => {
    expect((await previewFile(`Well,Date,Level\n${name},2024-03-01,12`)).rows).toHaveLength(1);
  },
);

it.each(['Monitoring well', 'MonitoringLocationIdentifier', 'State Well Number'])(
  'suggests "%s" as the well column',
  async (header) => {
    const { suggestedMapping } = await previewFile(`${header},Date,Level\nA,2024-03-01,12`);
    expect(suggestedMapping.wellColumnIndex).toBe(0);
  },
);

it.each([
  ['an AM/PM column', 'Date,Time,AM/PM,Level\n2024-03-01,1:30,PM,12', '13:30'],
  ['the initials PM', 'Date,Time,By,Level\n2024-03-01,8:00,PM,12', '08:00'],
  ['a duration column', 'Date,Level,Pumped for\n2024-03-01 14:00,12,0:30', '14:00'],
  ['a date at midnight', 'Date,Sampled,Level\n2024-03-01 0:00,9:15,12', '09:15'],
])('reads the time of day beside %s', async (_, text, expectedTime) => {
  const { measurements } = await planFile(text);
  expect(measurements).toMatchObject([{ takenAt: `2024-03-01T${expectedTime}:00+00:00` }]);
});

it.each([
  ['UTF-8', '', 'utf8'],
  ['UTF-16', '\uFEFF', 'utf16le'],
] as const)('decodes %s', async (_, byteOrderMark, encoding) => {
  const text = `${byteOrderMark}Datum\tm³/h\tBemerkung\r\n13.03.2024\t1,2\ttrüb\r\n`;
  expect(await previewFile(Buffer.from(text, encoding))).toMatchObject({
    headers: ['Datum', 'm³/h', 'Bemerkung'],
    rows: [['13.03.2024', '1,2', 'trüb']],
  });
});

it('reads the dates and numbers of a Windows-1252 file', async () => {
  const bytes = Buffer.from('Höhe;Datum\r\n1,2;13.03.2024\r\n', 'latin1');
  expect((await previewFile(bytes)).rows).toEqual([['1,2', '13.03.2024']]);
});

it('distinguishes wells with one name by their id', async () => {
  const text = 'Well,Date,Level,Well ID\nHome,2024-03-01,12,a\nHome,2024-03-01,7,b';
  expect((await previewFile(text)).suggestedMapping.wellColumnIndex).toBe(3);
});

describe('a workbook', () => {
  it('yields dates, times and numbers without float error', async () => {
    const bytes = buildWorkbook({
      Log: [
        ['Date', 'Time', 'Level'],
        [{ serial: 45_352 }, { serial: 0.333333333 }, 12.100000000000001],
      ],
    });
    expect((await previewFile(bytes)).rows).toEqual([['2024-03-01', '08:00:00', '12.1']]);
  });

  it('lists each sheet that has readings', async () => {
    const rows = [['2024-03-01', 12]];
    const { tables } = await previewFile(
      buildWorkbook({ Cover: [['Farm']], North: rows, South: rows }),
    );
    expect(tables.map(({ sheetName }) => sheetName)).toEqual(['North', 'South']);
  });
});

describe('limits and invalid files', () => {
  it('accepts the maximum row count', async () => {
    expect((await previewFile(buildHourlyCsv(MAX_ROW_COUNT))).rows).toHaveLength(MAX_ROW_COUNT);
  });

  it.each([
    ['one byte too many', 'file_too_large', () => new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
    ['one row too many', 'too_many_rows', () => buildHourlyCsv(MAX_ROW_COUNT + 1)],
    [
      'a sheet that unpacks past the limit',
      'unpacked_too_large',
      () => zipSync({ 'sheet.xml': new Uint8Array(MAX_UNPACKED_BYTE_COUNT + 1) }, { level: 1 }),
    ],
    ['a truncated workbook', 'unsupported_format', () => buildWorkbook({ Log: [] }).slice(0, 90)],
    [
      'UTF-16 text without a BOM',
      'unsupported_format',
      () => Buffer.from('2024-03-01,12', 'utf16le'),
    ],
    ['an empty file', 'no_table', () => ''],
    ['a header alone', 'no_table', () => 'Date,Level'],
  ])('rejects %s as %s', async (_, reason, buildContent) => {
    await expect(previewFile(buildContent())).rejects.toMatchObject({ reason });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(
      previewFile('Date,Level,Note\n2024-03-01,12,"new\n2024-04-01,13,'),
    ).rejects.toMatchObject({ reason: 'invalid_quotes', rowNumber: 2 });
  });
});

import { expect, it } from 'vitest';
import { inspectFile } from './support/import-file.ts';

it.each([
  ['01/02/2024', '03/04/2024', undefined],
  ['01/02/2024', '13/04/2024', 'dmy'],
  ['01/02/2024', '04/13/2024', 'mdy'],
  ['13/02/2024', '04/13/2024', undefined],
  ['15.03.24', '16.04.24', undefined],
])('proves from %s and %s the date order %s', async (first, second, provenOrder) => {
  const { dateOrderQuestion } = await inspectFile(`Date,Level\n${first},1\n${second},2`);
  expect(dateOrderQuestion).toMatchObject({ provenOrder });
});

it('has no date question for a named month', async () => {
  expect((await inspectFile('Date,Level\n1 Feb 2024,1')).dateOrderQuestion).toBeUndefined();
});

it.each([
  [['1,234', '2,345', '7'], undefined],
  [['1,234', '2,5'], ','],
  [['1,234', '987.5'], '.'],
  [['1,234', '2,5', '2.5'], undefined],
])('proves from %j the decimal separator %s', async (cells, provenSeparator) => {
  const inspection = await inspectFile(cells.map((cell) => `2024-03-01;${cell}`).join('\n'));
  expect(inspection).toMatchObject({ ambiguousText: '1,234', provenSeparator });
});

it.each([
  ['Level (cm)', 'cm'],
  ['depth_ft', 'ft'],
  ['Depth in metres', 'm'],
  ['Depth in well', undefined],
  ['Level (m or ft)', undefined],
])('reads from the header %s the unit %s', async (header, expected) => {
  expect((await inspectFile(`Date,${header}\n2024-03-01,12`)).headerLengthUnit).toBe(expected);
});

it('reads the UTC offset of a header', async () => {
  expect(
    (await inspectFile('"Date Time, GMT-07:00",Level\n2024-03-01 08:00,12')).headerUtcOffset,
  ).toBe('-07:00');
});

it.each([
  ['Serial number: 7\nDate,Level', true],
  ['Date,Pressure (kPa)', true],
  ['Date,Level', false],
])('suspects pressure head below %j: %s', async (headerText, expected) => {
  expect((await inspectFile(`${headerText}\n2024-03-01,12`)).isPressureSuspected).toBe(expected);
});

import { expect, it } from 'vitest';
import { sanitizeFileName } from './file-name.ts';

it.each([
  ['North/South.pdf', 'North-South.pdf'],
  ['Well [2]^.pdf', 'Well -2--.pdf'],
  ['Brunnen Süd (alt).pdf', 'Brunnen Süd (alt).pdf'],
])('converts %s to %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

import { expect, it } from 'vitest';
import { searchWells } from './well-search.ts';

function buildItem(name, { state = 'ok', lastMeasuredAt, clientLabel } = {}) {
  return {
    well: { name, clientLabel },
    summary: { lastMeasuredAt, mostSevereDiagnosis: { state } },
  };
}

const ITEMS = [
  buildItem('Well 10', { state: 'warning', lastMeasuredAt: '2026-01-01T10:00:00+09:00' }),
  buildItem('Well 2', { state: 'ok', lastMeasuredAt: '2026-01-01T08:00:00+01:00' }),
  buildItem('barn', { state: 'insufficient_data' }),
];

it.each([
  ['severity', ['Well 10', 'Well 2', 'barn']],
  ['lastMeasured', ['Well 2', 'Well 10', 'barn']],
  ['name', ['barn', 'Well 2', 'Well 10']],
])('sorts by %s', (order, expectedNames) => {
  expect(searchWells(ITEMS, '', order).map(({ well }) => well.name)).toEqual(expectedNames);
});

it.each([
  ['soren', 'Søren'],
  ['lodz', 'Łódź'],
  ['петр', 'Пётр'],
  ["o'brien", 'O’Brien'],
  ['JOSÉ', 'Jose'],
])('matches "%s" with the client %s', (searchText, clientLabel) => {
  expect(searchWells([buildItem('Barn', { clientLabel })], searchText)).toHaveLength(1);
});

import { expect, it } from 'vitest';
import { evaluateTapeCheck } from './index.ts';

it.each([
  [20.05, 'agrees'],
  [20.06, 'correctable'],
  [21, 'correctable'],
  [19, 'correctable'],
  [21.01, 'wrong_echo'],
  [18.99, 'wrong_echo'],
])('rates a tape level of %d m against 20 m by sound as %s', (tapeLevelM, expected) => {
  expect(evaluateTapeCheck({ acousticLevelM: 20, tapeLevelM }).outcome).toBe(expected);
});

it('multiplies the new correction with the one that the level already includes', () => {
  const check = evaluateTapeCheck({ acousticLevelM: 20, tapeLevelM: 20.2, soundSpeedFactor: 1.02 });

  expect(check).toMatchObject({ soundSpeedFactor: 1.0302 });
});

it('reports a wrong echo when two corrections together exceed the limit', () => {
  const check = evaluateTapeCheck({ acousticLevelM: 20, tapeLevelM: 20.8, soundSpeedFactor: 1.04 });

  expect(check.outcome).toBe('wrong_echo');
});

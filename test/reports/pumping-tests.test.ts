import { createFormatter } from '@well/domain/units';
import { expect, it } from 'vitest';
import { buildWell } from '../support/factories.ts';
import { buildFinishedTest } from '../support/finished-pumping-test.ts';
import { createHtml, createText } from './support.ts';

function createSectionText(overrides = {}) {
  return createText({ pumpingTests: [buildFinishedTest()], ...overrides }, ['pumpingTests']);
}

it("leads with the owner's answer", () => {
  expect(createSectionText()).toContain(
    'PUMPING TESTS\n\n3 Jun 2026: The well refills at about 18 m³/h and recovers in 39 minutes',
  );
});

it('fits the line without the excluded reading', () => {
  expect(createSectionText()).toContain(
    'Cooper-Jacob: 50 m²/day (Fitted to 8 readings from 20 min to 120 min',
  );
});

it('lists an excluded reading as such', () => {
  expect(createSectionText()).toContain('Pumping | 40 min | 48.20 m | 6.52 m | By sound, excluded');
});

it('uses US units', () => {
  const formatter = createFormatter(
    { unitSystem: 'us', flowUnit: 'gpm' },
    { regionCode: 'US', decimalSeparator: '.' },
  );

  expect(createSectionText({ formatter })).toMatch(/about 79 gpm.*Transmissivity: 540 ft²\/day/s);
});

it('cautions when the level reached the pump intake', () => {
  const well = buildWell({ totalDepthM: 96, pumpIntakeM: 51.5 });

  expect(createSectionText({ well })).toContain('The level reached the pump intake.');
});

it('cautions when the flow was never confirmed', () => {
  const pumpingTests = [buildFinishedTest({ isFlowEstimated: true })];

  expect(createSectionText({ pumpingTests })).toContain('The pump flow was not confirmed');
});

it('gives no result for a running test', () => {
  expect(
    createSectionText({ pumpingTests: [buildFinishedTest({ isFinished: false })] }),
  ).not.toContain('refills');
});

it('omits a test outside the period', () => {
  expect(createSectionText({ period: { startDate: '2026-06-04' } })).not.toContain('PUMPING TESTS');
});

it('plots only finite coordinates when a reading has elapsedS 0', () => {
  const test = buildFinishedTest();
  test.readings.unshift({ elapsedS: 0, levelM: 41.6, method: 'manual', isExcluded: false });

  expect(createHtml({ pumpingTests: [test] })).not.toMatch(/NaN|Infinity/);
});

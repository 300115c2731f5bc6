import { describe, expect, it } from 'vitest';
import { analyzePumpingTest } from './index.ts';

const DURATION_S = 7200;
const MINUTES = [1, 2, 3, 5, 7, 10, 15, 20, 30, 40, 50, 60, 80, 100, 120];
const CASING_AREA_M2 = Math.PI * 0.075 ** 2;

/** The drawdown in an aquifer of 40 m²/day at 3 m³/h. */
function computeDrawdownM(elapsedS) {
  return ((3 * 24) / (4 * Math.PI * 40)) * Math.log(elapsedS / 0.001);
}

/** The recovery follows from the pumping curve by superposition. */
function buildInput(getDrawdownM, overrides = {}) {
  const readings = MINUTES.map((minutes) => minutes * 60).flatMap((timeS) => [
    { elapsedS: timeS, drawdownM: getDrawdownM(timeS) },
    {
      elapsedS: DURATION_S + timeS,
      drawdownM: getDrawdownM(DURATION_S + timeS) - getDrawdownM(timeS),
    },
  ]);
  return {
    flowM3h: 3,
    pumpingDurationS: DURATION_S,
    casingDiameterMm: 150,
    readings,
    ...overrides,
  };
}

it.each(['cooperJacob', 'theisRecovery'])('finds the transmissivity with %s', (method) => {
  expect(
    analyzePumpingTest(buildInput(computeDrawdownM))[method].transmissivityM2PerDay,
  ).toBeCloseTo(40);
});

it('leaves the readings that casing storage delays out of the fit', () => {
  const input = buildInput((timeS) => computeDrawdownM(timeS) * (1 - Math.exp(-timeS / 50)));

  expect(analyzePumpingTest(input).transmissivityM2PerDay).toBeCloseTo(40);
});

it.each([
  ['too_few_readings', buildInput(computeDrawdownM, { readings: [] })],
  ['casing_storage', buildInput(computeDrawdownM, { casingDiameterMm: 1000 })],
  ['no_trend', buildInput(() => 2)],
  ['not_straight', buildInput((timeS) => computeDrawdownM(Math.min(timeS, 2400)))],
])('gives no transmissivity for the reason %s', (reason, input) => {
  expect(analyzePumpingTest(input)).toMatchObject({ transmissivityM2PerDay: null, reason });
});

it('gives no transmissivity when the two methods disagree', () => {
  const input = buildInput(computeDrawdownM);
  for (const reading of input.readings) if (reading.elapsedS > DURATION_S) reading.drawdownM /= 3;

  expect(analyzePumpingTest(input).reason).toBe('methods_disagree');
});

describe('a well that falls 2 m in an hour and recovers in the next', () => {
  function analyzeAtFlow(flowM3h, lastDrawdownM = 0) {
    const readings = [
      { elapsedS: 1800, drawdownM: 1 },
      { elapsedS: 3600, drawdownM: 2 },
      { elapsedS: 7200, drawdownM: lastDrawdownM },
    ];
    return analyzePumpingTest({ flowM3h, pumpingDurationS: 3600, casingDiameterMm: 150, readings });
  }

  it('has the specific yield of its final drawdown', () => {
    expect(analyzeAtFlow(3).specificYieldM3hPerM).toBe(1.5);
  });

  it('has an inflow of the flow minus the drained casing', () => {
    expect(analyzeAtFlow(0.1).inflowM3h).toBeCloseTo(0.1 - 2 * CASING_AREA_M2, 6);
  });

  it('has the inflow of its refill rate when the casing supplied most of the flow', () => {
    expect(analyzeAtFlow(0.04, 1.7).inflowM3h).toBeCloseTo(0.3 * CASING_AREA_M2, 6);
  });

  it('has only an upper bound for a recovery that ends in a gap', () => {
    expect(analyzeAtFlow(3)).toMatchObject({ recoveryTimeS: 3600, isRecoveryTimeUpperBound: true });
  });

  it('has no recovery time when the readings end early', () => {
    expect(analyzeAtFlow(3, 0.5)).toMatchObject({ recoveryTimeS: null, recoveredRatio: 0.75 });
  });
});

describe('a test with an hour of pumping', () => {
  function analyzeDrawdowns(drawdownsByMinute: Record<number, number>) {
    const readings = Object.entries(drawdownsByMinute).map(([minutes, drawdownM]) => ({
      elapsedS: Number(minutes) * 60,
      drawdownM,
    }));
    return analyzePumpingTest({
      flowM3h: 3,
      pumpingDurationS: 3600,
      casingDiameterMm: 150,
      readings,
    });
  }

  it('reaches 90 % recovery between two readings', () => {
    expect(analyzeDrawdowns({ 60: 2, 80: 0.3, 90: 0.1 }).recoveryTimeS).toBeCloseTo(1500);
  });

  it('does not recover at an outlier', () => {
    expect(analyzeDrawdowns({ 60: 2, 62: 0, 80: 0.3, 90: 0.1 }).recoveryTimeS).toBeCloseTo(1500);
  });

  it('has no recovery time when the drawdown at the stop is unknown', () => {
    expect(analyzeDrawdowns({ 10: 2, 80: 0.3, 90: 0.1 }).recoveryTimeS).toBeNull();
  });

  it.each([
    ['the readings end after a minute', { 0.5: 0.5, 1: 0.6 }],
    ['the level does not fall', { 30: 0.01, 60: -0.01 }],
    ['a gap hides the rate of fall', { 1: 1, 60: 30 }],
  ])('has no inflow when %s', (_, drawdownsByMinute) => {
    expect(analyzeDrawdowns(drawdownsByMinute).inflowM3h).toBeNull();
  });

  it('has the inflow of its refill rate when the pump held the level at its intake', () => {
    expect(analyzeDrawdowns({ 10: 10, 40: 10, 60: 10, 66: 9 })).toMatchObject({
      inflowM3h: expect.closeTo(10 * CASING_AREA_M2),
      specificYieldM3hPerM: null,
      reason: 'flow_mismatch',
    });
  });
});

it('rejects a flow that is not a number', () => {
  expect(() => analyzePumpingTest(buildInput(computeDrawdownM, { flowM3h: NaN }))).toThrow(
    'flowM3h',
  );
});

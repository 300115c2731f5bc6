import type { PumpingTest, RecordContent, TestReading } from '@well/domain/records';

const STATIC_LEVEL_M = 41.68;
const FLOW_M3H = 18;
const DURATION_MIN = 120;
const TRANSMISSIVITY_M2_PER_DAY = 50;
/** The time at which the Cooper-Jacob line has no drawdown. */
const INTERCEPT_MIN = 0.0001;
const CASING_TIME_CONSTANT_MIN = 1;
const PUMPING_TIMES_MIN = [0.5, 1, 2, 3, 5, 7, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 120];
const RECOVERY_TIMES_MIN = PUMPING_TIMES_MIN.filter((timeMin) => timeMin <= 50);
/** The echo of a casing joint, which the user has excluded. */
const OUTLIER = { elapsedS: 2400, levelM: 48.2, isExcluded: true };

function computeDrawdownM(timeMin: number): number {
  const slopeM = (FLOW_M3H * 24) / (4 * Math.PI * TRANSMISSIVITY_M2_PER_DAY);
  return (
    slopeM * Math.log(timeMin / INTERCEPT_MIN) * (1 - Math.exp(-timeMin / CASING_TIME_CONSTANT_MIN))
  );
}

function buildReading(timeMin: number, drawdownM: number): TestReading {
  const levelM = Number((STATIC_LEVEL_M + drawdownM).toFixed(2));
  const reading: TestReading = {
    elapsedS: timeMin * 60,
    levelM,
    method: 'acoustic',
    isExcluded: false,
  };
  return reading.elapsedS === OUTLIER.elapsedS ? { ...reading, ...OUTLIER } : reading;
}

/** Returns a finished test that fits the passport of the sample well "North field". */
export function buildSamplePumpingTest(
  wellId: string,
  startedAt: string,
): RecordContent<PumpingTest> {
  return {
    wellId,
    startedAt,
    staticLevelM: STATIC_LEVEL_M,
    flowM3h: FLOW_M3H,
    casingDiameterMm: 200,
    method: 'acoustic',
    airTempC: 10,
    plannedDurationS: DURATION_MIN * 60,
    pumpingDurationS: DURATION_MIN * 60,
    isFinished: true,
    readings: [
      ...PUMPING_TIMES_MIN.map((timeMin) => buildReading(timeMin, computeDrawdownM(timeMin))),
      ...RECOVERY_TIMES_MIN.map((timeMin) =>
        buildReading(
          DURATION_MIN + timeMin,
          computeDrawdownM(DURATION_MIN + timeMin) - computeDrawdownM(timeMin),
        ),
      ),
    ],
  };
}

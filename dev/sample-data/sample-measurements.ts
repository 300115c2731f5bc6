import { formatLocalTimestamp, type Measurement, type RecordContent } from '@well/domain/records';
import {
  addMinutes,
  differenceInDays,
  getDayOfYear,
  subDays,
  subMinutes,
  subMonths,
} from 'date-fns';
import type { SampleHistory, ServiceVisit } from './sample-wells.ts';

type SampleMeasurement = Omit<RecordContent<Measurement>, 'wellId'>;

const DAYS_PER_YEAR = 365.25;
/** Groundwater in a temperate northern climate is lowest in late September. */
const LOWEST_LEVEL_DAY_OF_YEAR = 270;
const CHIRP_OFFSETS_M = [0, -0.01, 0.02, 0, 0.01];
const PUMP_RUN_MIN = 45;
/** Keeps a history with ageDays 0 in the past. */
const LATEST_AGE_MIN = 85;

function roundToCentimetres(valueM: number): number {
  return Math.round(valueM * 100) / 100;
}

function computeSeasonalFactor(date: Date): number {
  return Math.cos((2 * Math.PI * (getDayOfYear(date) - LOWEST_LEVEL_DAY_OF_YEAR)) / DAYS_PER_YEAR);
}

function buildAcousticLevel(takenAt: Date, valueM: number): SampleMeasurement {
  return {
    kind: 'static_level',
    takenAt: formatLocalTimestamp(takenAt),
    valueM,
    method: 'acoustic',
    airTempC: 10,
    chirpResultsM: CHIRP_OFFSETS_M.map((offsetM) => roundToCentimetres(valueM + offsetM)),
    spreadM: roundToCentimetres(Math.max(...CHIRP_OFFSETS_M) - Math.min(...CHIRP_OFFSETS_M)),
    confidence: 'high',
    turbid: false,
  };
}

function buildVisitMeasurements(
  visit: ServiceVisit,
  startTime: Date,
  staticLevelM: number,
): SampleMeasurement[] {
  const { depthM, drawdownM, containerL, fillTimeS, note } = visit;
  const buildCommonFields = (elapsedMin: number) =>
    ({
      takenAt: formatLocalTimestamp(addMinutes(startTime, elapsedMin)),
      method: 'manual',
      confidence: 'high',
      turbid: false,
    }) as const;
  const pumpingFields = {
    valueM: roundToCentimetres(staticLevelM + drawdownM),
    pumpRunMin: PUMP_RUN_MIN,
  };

  return [
    { ...buildCommonFields(0), kind: 'static_level', valueM: staticLevelM },
    { ...buildCommonFields(10), kind: 'depth', valueM: depthM, note },
    { ...buildCommonFields(60), ...pumpingFields, kind: 'dynamic_level' },
    {
      ...buildCommonFields(62),
      ...pumpingFields,
      kind: 'yield',
      method: 'calculated',
      containerL,
      fillTimeS,
      flowM3h: (3.6 * containerL) / fillTimeS,
    },
  ];
}

export function buildSampleMeasurements(
  history: SampleHistory,
  currentTime: Date,
): SampleMeasurement[] {
  const endTime = subMinutes(currentTime, LATEST_AGE_MIN);
  const latestTime = subDays(endTime, history.ageDays);

  function computeStaticLevelM(date: Date): number {
    const seasonalChange = computeSeasonalFactor(date) - computeSeasonalFactor(latestTime);
    const ageYears = differenceInDays(latestTime, date) / DAYS_PER_YEAR;
    return roundToCentimetres(
      history.latestLevelM +
        history.seasonalAmplitudeM * seasonalChange -
        history.declineMPerYear * ageYears,
    );
  }

  const monthlyLevels = Array.from({ length: history.monthCount }, (_, ageMonths) => {
    const takenAt = subMonths(latestTime, ageMonths);
    return buildAcousticLevel(takenAt, computeStaticLevelM(takenAt));
  });
  const visitMeasurements = history.serviceVisits.flatMap((visit) => {
    const startTime = subDays(endTime, visit.ageDays);
    return buildVisitMeasurements(visit, startTime, computeStaticLevelM(startTime));
  });
  return [...monthlyLevels, ...visitMeasurements];
}

import { formatLocalTimestamp, type PumpingTest } from '@well/domain/records';

export function formatCountdown(remainingS: number): string {
  const totalS = Math.max(0, Math.ceil(remainingS));
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

export function formatTestTimestamp({ startedAt }: PumpingTest, elapsedS: number): string {
  return formatLocalTimestamp(new Date(Date.parse(startedAt) + 1000 * elapsedS));
}

export function describeProgress(
  { plannedDurationS, pumpingDurationS }: PumpingTest,
  elapsedS: number,
): string {
  const phaseMin = Math.floor(Math.max(0, elapsedS - (pumpingDurationS ?? 0)) / 60);
  if (pumpingDurationS !== undefined) return `Pump off for ${phaseMin} min`;
  if (elapsedS >= plannedDurationS) return `Pumping for ${phaseMin} min`;
  return `${phaseMin} of ${Math.round(plannedDurationS / 60)} minutes`;
}

import type { Formatter } from '../../units/index.ts';
import type { DepletionResult, LevelDecline } from '../rules/depletion.ts';
import { createExcessGauge, type RuleDescription } from './description.ts';

const REFERENCES = {
  passport: { label: 'Passport level', phrase: 'in the passport' },
  first_readings: { label: 'Baseline level', phrase: 'in your first readings' },
  season: { label: 'Usual for the season', phrase: 'in the same season of the log’s first years' },
};

const ACTIONS = {
  ok: 'Keep measuring the static level every month.',
  watch: 'Measure the static level every month, and spread out heavy water use.',
  warning: 'Use less water, and ask a well contractor whether the pump should hang deeper.',
  insufficient_data: undefined,
};

const UNRATED_LEVEL_TEXT =
  'The latest reading is not rated, because the log’s first years have none from that time of year. This result covers the readings before it.';

function listLevels({
  reference,
  referenceLevelM,
  levelM,
  unratedLevelM,
}: LevelDecline): RuleDescription['values'] {
  const levels = [{ label: REFERENCES[reference].label, value: referenceLevelM }];
  if (unratedLevelM !== undefined) levels.push({ label: 'Last rated reading', value: levelM });
  levels.push({ label: 'Latest reading', value: unratedLevelM ?? levelM });
  return levels.map((level) => ({ ...level, quantity: 'length' }));
}

function explainDecline(
  { state, reason }: DepletionResult,
  { reference, levelM, referenceLevelM, warningDeclineM }: LevelDecline,
  declineText: string,
): string {
  if (state === 'ok') {
    return levelM - referenceLevelM > warningDeclineM
      ? 'The latest reading is unusually low, but your recent readings together show no lasting fall. Measure again soon.'
      : 'The level shows no lasting fall.';
  }
  const comparison = `${declineText} lower than ${REFERENCES[reference].phrase}`;
  if (reason === 'long_term') {
    return `Over your recent readings, the water has typically stood ${comparison}. A single reading may differ.`;
  }
  if (reason === 'sudden_drop') return `The water has dropped lately. It is ${comparison}.`;
  if (reason === 'unconfirmed') {
    return `One reading is ${comparison}. Measure again on another day to confirm it.`;
  }
  return `The water is ${comparison}. The cause may be seasonal: a longer log will tell.`;
}

export function describeDepletion(result: DepletionResult, formatter: Formatter): RuleDescription {
  if (result.reason === 'dry') {
    return {
      explanation: 'The well was dry at the latest reading.',
      action: 'Switch the pump off so that it does not run dry, and call a well contractor.',
    };
  }
  const decline = result.inputs?.decline;
  if (!decline) {
    return { explanation: 'This check needs a static level from three different days.' };
  }

  function formatLength(lengthM: number): string {
    return formatter.formatShortQuantity(lengthM, 'length');
  }
  const { watchDeclineM, warningDeclineM } = decline;
  const declineM = Math.max(0, decline.declineM);
  const declineName = result.reason === 'long_term' ? 'Typical fall of recent readings' : 'Fall';
  const explanation = explainDecline(result, decline, formatLength(declineM));
  const description: RuleDescription = {
    explanation:
      decline.unratedLevelM === undefined ? explanation : `${UNRATED_LEVEL_TEXT} ${explanation}`,
    action: ACTIONS[result.state],
    values: listLevels(decline),
  };
  if (result.reason === 'sudden_drop') {
    return {
      ...description,
      thresholdText: `Watch when two readings in a row are over ${formatLength(warningDeclineM)} lower, warning while the level keeps falling`,
    };
  }
  return {
    ...description,
    gauge: createExcessGauge(declineM, formatLength(declineM), watchDeclineM, warningDeclineM),
    thresholdText: `${declineName}: watch over ${formatLength(watchDeclineM)}, warning over ${formatLength(warningDeclineM)}`,
  };
}

import type { Formatter } from '@well/domain/units';
import { MIN_DRAWDOWN_M, type SpecificYield } from '@well/domain/yield';
import { Notice } from '../../ui/notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { MissingReason, YieldResult } from './use-yield-result.ts';

type NoticeText = { title: string; message: string };

function describeMissingReason(reason: MissingReason, formatter: Formatter): NoticeText {
  switch (reason) {
    case 'no_well':
      return {
        title: 'Specific yield needs a well',
        message:
          'Save this yield with its dynamic level to a well that has a static level from the last 7 days.',
      };
    case 'no_static_level':
      return {
        title: 'Specific yield needs a static level',
        message:
          'This well has no reliable one from the last 7 days. You can still save the yield. Next time, measure the level before you start the pump.',
      };
    case 'no_dynamic_level':
      return {
        title: 'Specific yield needs the dynamic level',
        message: 'Keep the pump running, then enter the depth to water or measure it by sound.',
      };
    case 'invalid_dynamic_level':
      return {
        title: 'Check the dynamic level',
        message: 'Correct it to get the specific yield, or clear it to save the yield alone.',
      };
    case 'no_drawdown':
      return {
        title: 'Too little drawdown for a specific yield',
        message: `The water must stand more than ${formatter.formatQuantity(MIN_DRAWDOWN_M, 'length')} below the static level. Check the dynamic level, or pump for longer and measure again.`,
      };
  }
}

function describeDrawdown(
  { staticLevelM, dynamicLevelM }: SpecificYield,
  formatter: Formatter,
): NoticeText {
  const formatLength = (lengthM: number) => formatter.formatQuantity(lengthM, 'length');
  return {
    title: `Drawdown ${formatLength(dynamicLevelM - staticLevelM)}`,
    message: `Pumping lowered the water from ${formatLength(staticLevelM)} to ${formatLength(dynamicLevelM)}. Specific yield is the yield divided by this drop.`,
  };
}

export function SpecificYieldNotice({ specificYield }: Pick<YieldResult, 'specificYield'>) {
  const formatter = useFormatter();
  const text =
    'value' in specificYield
      ? describeDrawdown(specificYield, formatter)
      : describeMissingReason(specificYield.reason, formatter);
  return <Notice tone="info" {...text} />;
}

import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ColorName, Tone } from '../../ui/theme/colors.ts';

/** One rounding step of the published trend. */
const MAX_STEADY_M_PER_YEAR = 0.1;
const MIN_FAST_M_PER_YEAR = 0.5;

type TrendClass = { label: string; color: ColorName; tone: Tone; icon: LucideIcon };

export const TREND_CLASSES = {
  rising: { label: 'Rising', color: 'trendRising', tone: 'info', icon: TrendingUp },
  steady: { label: 'Steady', color: 'trendSteady', tone: 'neutral', icon: MoveRight },
  falling: { label: 'Falling', color: 'trendFalling', tone: 'watch', icon: TrendingDown },
  fallingFast: {
    label: 'Falling fast',
    color: 'trendFallingFast',
    tone: 'warning',
    icon: TrendingDown,
  },
  unknown: { label: 'No trend', color: 'surface', tone: 'neutral', icon: CircleDashed },
} satisfies Record<string, TrendClass>;

/** A positive trendMPerYear is a growing depth to water, that is, a falling level. */
export function classifyTrend(trendMPerYear: number | null): TrendClass {
  if (trendMPerYear === null) return TREND_CLASSES.unknown;
  if (Math.abs(trendMPerYear) <= MAX_STEADY_M_PER_YEAR) return TREND_CLASSES.steady;
  if (trendMPerYear < 0) return TREND_CLASSES.rising;
  return trendMPerYear < MIN_FAST_M_PER_YEAR ? TREND_CLASSES.falling : TREND_CLASSES.fallingFast;
}

import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 200;

type FadeInProps = ViewProps & {
  /** The distance in dp that the content rises while it appears. */
  offsetY?: number;
};

/** The enter transition of the app. It runs on mount, unless motion is reduced. */
export function FadeIn({ offsetY = 12, style, ...props }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: { from: { opacity: 0, transform: [{ translateY: offsetY }] } },
    animationDuration: DURATION_MS,
    animationTimingFunction: 'ease-out' as const,
  };
  return <Animated.View style={[style, !isMotionReduced && animation]} {...props} />;
}

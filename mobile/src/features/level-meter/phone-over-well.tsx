import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';

const SIZE = { width: 104, height: 156 };

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: -8 }] },
    '40%': { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: 8 }] },
  },
  animationDuration: 1000,
  animationIterationCount: 'infinite' as const,
};

export function PhoneOverWell({ isAnimated = false }: { isAnimated?: boolean }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Column
      accessible
      role="img"
      aria-label="A phone held upright, just above the open well pipe"
      style={SIZE}
    >
      <Svg {...SIZE}>
        <Rect y={88} width={104} height={68} rx={10} fill={colors.soil} />
        <Path d="M0 96q0-8 10-8h84q10 0 10 8z" fill={colors.grass} />
        <Path d="M0 136h104v10q0 10-10 10H10q-10 0-10-10z" fill={colors.aquifer} />
        <Path d="M26 74h52v82H26z" fill={colors.surface} />
        <Path d="M26 136h52v20H26z" fill={colors.water} />
        <Path d="M26 74v82M78 74v82" stroke={colors.casing} strokeWidth={4} />
        <Rect x={34} y={2} width={36} height={68} rx={8} fill={colors.text} />
        <Rect x={37} y={5} width={30} height={62} rx={5.5} fill={colors.primaryContainer} />
        <Path
          d="M42 33v6M47 28v16M52 23v26M57 30v12M62 33v6"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View
        style={[StyleSheet.absoluteFill, isAnimated && !isMotionReduced && PULSE_ANIMATION]}
      >
        <Svg {...SIZE}>
          <Path
            d="M44 84q8 6 16 0M40 99q12 8 24 0M36 114q16 10 32 0"
            fill="none"
            stroke={colors.water}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </Column>
  );
}

import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';
import { Column } from './layout.tsx';
import type { ColorName } from './theme/colors.ts';
import { FONT_FAMILIES } from './theme/typography.ts';
import { useColors } from './theme/use-colors.ts';
import { useLayoutWidth } from './use-layout-width.ts';

type PlotProps = {
  /** What the plot shows, for screen readers. */
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
};

/** An SVG canvas that takes the width of its parent. */
export function Plot({ summary, height, children }: PlotProps) {
  const { width, onLayout } = useLayoutWidth();
  return (
    <Column accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </Column>
  );
}

type PlotLabelProps = {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  isStrong?: boolean;
};

export function PlotLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textMuted',
  isStrong,
}: PlotLabelProps) {
  const fontFamily = isStrong ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={fontFamily}
      fill={useColors()[color]}
    >
      {text}
    </SvgText>
  );
}

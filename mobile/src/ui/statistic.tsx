import { Column, type LayoutProps } from './layout.tsx';
import { Text } from './text.tsx';

type StatisticProps = LayoutProps & { label: string; detail?: string };

/** Puts a label above a value, and an optional detail below. */
export function Statistic({ label, detail, children, ...props }: StatisticProps) {
  return (
    <Column accessible {...props}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

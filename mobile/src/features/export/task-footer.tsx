import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { MAIN_ACTION_HEIGHT } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import type { TaskProgress } from './use-file-task.ts';

const BAR_STYLE = { height: 8, borderRadius: 4 };

/** Shows a progress bar in place of children while a task runs. */
export function TaskFooter({
  progress,
  children,
}: {
  progress?: TaskProgress;
  children: ReactNode;
}) {
  const colors = useColors();
  if (progress === undefined) return children;
  const percent = Math.round(progress.fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={progress.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
      justify="center"
      style={{ minHeight: MAIN_ACTION_HEIGHT }}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="label">{progress.label}</Text>
        <Text
          color="textMuted"
          style={{ fontVariant: ['tabular-nums'] }}
        >{`${percent}\u00A0%`}</Text>
      </Row>
      <Column style={[BAR_STYLE, { backgroundColor: colors.surfaceVariant }]}>
        <Column style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </Column>
    </Column>
  );
}

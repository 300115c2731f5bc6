import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { MAIN_ACTION_HEIGHT } from '../../ui/theme/metrics.ts';
import type { TaskProgress } from './use-file-task.ts';

/** Shows a progress bar in place of children while a task runs. */
export function TaskFooter({
  progress,
  children,
}: {
  progress?: TaskProgress;
  children: ReactNode;
}) {
  if (progress === undefined) return children;
  const percent = Math.round(progress.fraction * 100);
  return (
    <Column gap="sm" justify="center" style={{ minHeight: MAIN_ACTION_HEIGHT }}>
      <Row aria-hidden gap="sm" justify="space-between">
        <Text variant="label">{progress.label}</Text>
        <Text
          color="textMuted"
          style={{ fontVariant: ['tabular-nums'] }}
        >{`${percent}\u00A0%`}</Text>
      </Row>
      <ProgressBar label={progress.label} fraction={progress.fraction} />
    </Column>
  );
}

import type { ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';

type LevelFigureProps = { levelM: number | undefined; isStale?: boolean; children: ReactNode };

/** The screen's large figure, with its state below. */
export function LevelFigure({ levelM, isStale = false, children }: LevelFigureProps) {
  return (
    <Column
      accessible
      aria-live="polite"
      gap="xs"
      align="center"
      style={{ paddingVertical: SPACING.sm }}
    >
      <Text color="textMuted" align="center">
        Water below top of casing
      </Text>
      {levelM === undefined ? (
        <Text aria-hidden variant="display" color="textMuted">
          –
        </Text>
      ) : (
        <QuantityFigure
          variant="display"
          value={levelM}
          quantity="length"
          color={isStale ? 'textMuted' : undefined}
        />
      )}
      {children}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/metrics.ts';

type SectionProps = { title: string; description?: string; children: ReactNode };

export function Section({ title, description, children }: SectionProps) {
  return (
    <Column gap="md" style={{ marginTop: SPACING.md }}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description !== undefined && <Text color="textMuted">{description}</Text>}
      </Column>
      {children}
    </Column>
  );
}

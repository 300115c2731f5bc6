import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TONES, type Tone } from './theme/colors.ts';
import { RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { TONE_ICONS } from './tone-icons.ts';

type NoticeProps = {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  children?: ReactNode;
};

export function Notice({ tone, title, message, icon = TONE_ICONS[tone], children }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Column style={{ padding: SPACING.md, borderRadius: RADII.field, backgroundColor }}>
      <Row
        accessible
        role={tone === 'warning' ? 'alert' : undefined}
        aria-live="polite"
        gap="md"
        align="flex-start"
      >
        <Icon icon={icon} color={foreground} />
        <Column fill>
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

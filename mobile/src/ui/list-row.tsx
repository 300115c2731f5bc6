import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Icon, IconTile } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import type { Tone } from './theme/colors.ts';
import { MIN_TOUCH_TARGET_SIZE, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';

type RowContent = { title: string; description?: string; icon?: LucideIcon; tone?: Tone };

/** The children are shown at the end of the row. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  children,
}: RowContent & { children?: ReactNode }) {
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_TARGET_SIZE, paddingVertical: SPACING.md }}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill>
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function LinkRow({ onPress, ...content }: RowContent & { onPress: () => void }) {
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.description}
      onPress={() => onPress()}
    >
      <ListRow {...content}>
        <Icon icon={ChevronRight} color="textMuted" />
      </ListRow>
    </Touchable>
  );
}

type SwitchRowProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the touch target, because the system switch alone is under 48 dp high. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...content}>
        <Column aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.controlBorder, true: colors.water }}
            thumbColor={colors.switchThumb}
          />
        </Column>
      </ListRow>
    </Touchable>
  );
}

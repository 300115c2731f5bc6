import type { LucideIcon } from 'lucide-react-native';
import { Badge } from '../../ui/badge.tsx';
import { Figure } from '../../ui/figure.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsPending } from '../account/account-context.ts';
import { PendingBadge } from '../account/sync-badge.tsx';

type LogRowProps = {
  recordId: string;
  icon: LucideIcon;
  title: string;
  description: string;
  figure?: { value: string; unit?: string };
  qualifiers?: string[];
  /** A sentence about what the entry shows. */
  result?: string;
  note?: string;
  onPress: () => void;
};

export function LogRow({
  recordId,
  icon,
  title,
  description,
  figure,
  qualifiers = [],
  result,
  note,
  onPress,
}: LogRowProps) {
  const isPending = useIsPending(recordId);
  const figureText = figure && `${figure.value} ${figure.unit ?? ''}`.trim();
  return (
    <Touchable
      label={[title, figureText, description, ...qualifiers, result, note, isPending && 'Pending']
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens the entry to edit or delete it"
      onPress={() => onPress()}
    >
      <Row gap="md" align="flex-start" style={{ paddingVertical: SPACING.md }}>
        <IconTile icon={icon} />
        <Column fill>
          <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
            <Text variant="label">{title}</Text>
            {figure && <Figure variant="subheading" {...figure} />}
          </Row>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
          {result !== undefined && <Text variant="captionStrong">{result}</Text>}
          {note !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
          {(qualifiers.length > 0 || isPending) && (
            <Row wrap gap="xs" style={{ marginTop: SPACING.xs }}>
              {qualifiers.map((qualifier) => (
                <Badge key={qualifier} tone="watch" label={qualifier} />
              ))}
              {isPending && <PendingBadge />}
            </Row>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

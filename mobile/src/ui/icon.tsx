import type { LucideIcon } from 'lucide-react-native';
import { Column } from './layout.tsx';
import { TONES, type ColorName, type Tone } from './theme/colors.ts';
import { useColors } from './theme/use-colors.ts';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  return (
    <Column aria-hidden>
      <Glyph size={size} color={useColors()[color]} />
    </Column>
  );
}

type IconTileProps = { icon: LucideIcon; size?: number; tone?: Tone };

export function IconTile({ icon, size = 40, tone = 'info' }: IconTileProps) {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={TONES[tone].foreground} />
    </Column>
  );
}

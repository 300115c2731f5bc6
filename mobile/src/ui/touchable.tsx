import { Pressable, type PressableProps, type Role, type ViewProps } from 'react-native';

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.45;

type TouchableProps = Omit<PressableProps, 'style' | 'role'> & {
  label: string;
  role?: Role;
  style?: ViewProps['style'];
};

/** The base of every control: it requires a screen reader label and shows the pressed state. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled === true && !props['aria-busy'] && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}

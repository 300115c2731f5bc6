import { Tabs } from 'expo-router/js-tabs';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon.tsx';
import { TEXT_VARIANTS } from '../../ui/theme/typography.ts';
import { useColors } from '../../ui/theme/use-colors.ts';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', title: 'Wells', icon: Droplet },
  { name: 'tools', title: 'Tools', icon: Gauge },
  { name: 'map', title: 'Map', icon: MapIcon },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TEXT_VARIANTS.captionStrong, fontWeight: 'normal' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'primary' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

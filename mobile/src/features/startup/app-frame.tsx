import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Column } from '../../ui/layout.tsx';
import { FONT_FAMILIES } from '../../ui/theme/typography.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useHideSplashScreen } from './use-hide-splash-screen.ts';

/** A slow or failed start then shows its loading or error state. */
const SPLASH_SCREEN_TIMEOUT_MS = 3000;

/** Provides the background, fonts and keyboard tracking that every view needs. */
export function AppFrame({ children }: { children: ReactNode }) {
  const colors = useColors();
  useHideSplashScreen(SPLASH_SCREEN_TIMEOUT_MS);
  const [areFontsLoaded, fontError] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
  });
  // After a font error the system font keeps the app usable.
  const isReady = areFontsLoaded || fontError !== null;
  return (
    <KeyboardProvider>
      <Column fill style={{ backgroundColor: colors.background }}>
        <StatusBar style="auto" />
        {isReady && children}
      </Column>
    </KeyboardProvider>
  );
}

import { Stack } from 'expo-router';
import { SnackbarProvider } from '../../ui/snackbar.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { usePhotoRecovery } from '../photos/use-photo-recovery.ts';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import { useReminderNavigation } from '../reminders/use-reminder-navigation.ts';
import { useReminderSchedule } from '../reminders/use-reminder-schedule.ts';
import { useHideSplashScreen } from '../startup/use-hide-splash-screen.ts';

function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}

/** Shows only Welcome until the disclaimer is accepted, also for a deep link. */
export function RootNavigator() {
  const isAccepted = usePreferences().settings.disclaimerAcceptedAt !== undefined;
  useHideSplashScreen();
  useReminderSchedule();
  return (
    <SnackbarProvider>
      <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
        <Stack.Protected guard={isAccepted} redirectTo="welcome">
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted} redirectTo="(main)">
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </SnackbarProvider>
  );
}

export function MainNavigator() {
  usePhotoRecovery();
  useReminderNavigation();
  return <Stack screenOptions={useStackOptions()} />;
}

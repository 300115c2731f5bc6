import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../platform/services-context.ts';

/** Opens the well of a pressed notification, or Wells for one about several wells. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const router = useRouter();
  useEffect(
    () =>
      notifications.addPressListener((wellId) =>
        router.navigate(wellId === undefined ? '/' : `/wells/${wellId}`),
      ),
    [notifications, router],
  );
}

import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';

export function OpenSettingsButton({ variant }: { variant: 'primary' | 'secondary' | 'text' }) {
  const { openSystemSettings, logError } = useServices();
  return (
    <Button
      variant={variant}
      label="Open phone settings"
      onPress={() => void openSystemSettings().catch(logError)}
    />
  );
}

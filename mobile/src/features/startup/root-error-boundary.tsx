import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { useHideSplashScreen } from './use-hide-splash-screen.ts';

function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  useHideSplashScreen();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <MessageState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Everything that you saved is still on this phone. If this happens again, update the app, and do not uninstall it."
      >
        <Button label="Restart the app" onPress={() => resetErrorBoundary()} />
      </MessageState>
    </ScrollView>
  );
}

/** Unlike a route's ErrorBoundary export, it also covers the providers above the router. */
export function RootErrorBoundary({ children }: { children: ReactNode }) {
  const { logError } = useServices();
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={(error) => logError(error)}>
      {children}
    </ErrorBoundary>
  );
}

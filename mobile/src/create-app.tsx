import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers.tsx';
import type { Services } from './platform/services.ts';

const routeContext = require.context('./app');

/** Returns the root component. Its children render above the screens, inside the providers. */
export function createApp(services: Services) {
  return function App({ children }: { children?: ReactNode }) {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
        {children}
      </AppProviders>
    );
  };
}

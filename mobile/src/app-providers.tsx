import type { ReactNode } from 'react';
import { AppFrame } from './features/startup/app-frame.tsx';
import { DatabaseProvider } from './features/startup/database-provider.tsx';
import { PreferencesProvider } from './features/preferences/preferences-provider.tsx';
import { ServicesContext } from './platform/services-context.ts';
import type { Services } from './platform/services.ts';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <AppFrame>
        <DatabaseProvider>
          <PreferencesProvider>{children}</PreferencesProvider>
        </DatabaseProvider>
      </AppFrame>
    </ServicesContext>
  );
}

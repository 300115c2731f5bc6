import type { ReactNode } from 'react';
import { AccountProvider } from './features/account/account-provider.tsx';
import { AppFrame } from './features/startup/app-frame.tsx';
import { PreferencesProvider } from './features/preferences/preferences-provider.tsx';
import { ServicesContext } from './platform/services-context.ts';
import type { Services } from './platform/services.ts';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <AppFrame>
        <AccountProvider>
          <PreferencesProvider>{children}</PreferencesProvider>
        </AccountProvider>
      </AppFrame>
    </ServicesContext>
  );
}

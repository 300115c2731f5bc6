import type { ReactNode } from 'react';
import { AccountProvider } from './features/account/account-provider.tsx';
import { AdConsentProvider } from './features/ads/ad-consent-provider.tsx';
import { AppFrame } from './features/startup/app-frame.tsx';
import { PreferencesProvider } from './features/preferences/preferences-provider.tsx';
import { EntitlementProvider } from './features/purchases/entitlement-provider.tsx';
import { RootErrorBoundary } from './features/startup/root-error-boundary.tsx';
import { ServicesContext } from './platform/services-context.ts';
import type { Services } from './platform/services.ts';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <AppFrame>
        <RootErrorBoundary>
          <AccountProvider>
            <EntitlementProvider>
              <AdConsentProvider>
                <PreferencesProvider>{children}</PreferencesProvider>
              </AdConsentProvider>
            </EntitlementProvider>
          </AccountProvider>
        </RootErrorBoundary>
      </AppFrame>
    </ServicesContext>
  );
}

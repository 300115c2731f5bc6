import { createContext, use, useState, type ReactNode } from 'react';
import type { AdConsent } from '../../platform/ads/types.ts';

/** consent is absent until the Wells screen has gathered it. */
type AdConsentValue = { consent?: AdConsent; setConsent: (consent: AdConsent) => void };

const AdConsentContext = createContext<AdConsentValue | null>(null);

export function useAdConsent(): AdConsentValue {
  const value = use(AdConsentContext);
  if (value === null) throw new Error('useAdConsent requires an AdConsentProvider');
  return value;
}

export function AdConsentProvider({ children }: { children: ReactNode }) {
  const [consent, setConsent] = useState<AdConsent>();
  return <AdConsentContext value={{ consent, setConsent }}>{children}</AdConsentContext>;
}

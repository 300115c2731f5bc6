import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { useIsOnline } from '../common/use-is-online.ts';
import { useEntitlement } from '../purchases/entitlement-provider.tsx';
import { useAdConsent } from './ad-consent-provider.tsx';

/** Gathers consent and then initializes the SDK, once the user is known to have no unlock. */
export function useCanShowAds(): boolean {
  const { ads, logError } = useServices();
  const { isLoading, isAdFree } = useEntitlement();
  const { consent, setConsent } = useAdConsent();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isInitialized, setIsInitialized] = useState(false);

  const isEligible = isOnline && !isLoading && !isAdFree;
  // Without isFocused, a reconnection could open the consent form during a measurement.
  const needsConsent = isEligible && isFocused && consent === undefined;
  const canRequestAds = isEligible && consent?.canRequestAds === true;

  useEffect(() => {
    if (needsConsent) ads.gatherConsent().then(setConsent, logError);
  }, [needsConsent, ads, setConsent, logError]);

  useEffect(() => {
    if (!canRequestAds || isInitialized) return;
    ads.initializeSdk().then(() => setIsInitialized(true), logError);
  }, [canRequestAds, isInitialized, ads, logError]);

  return canRequestAds && isInitialized;
}

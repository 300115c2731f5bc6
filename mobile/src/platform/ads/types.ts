import type { ComponentType } from 'react';

export type AdConsent = { canRequestAds: boolean; hasPrivacyOptions: boolean };

export type BannerViewProps = { onLoad: () => void };

export type AdService = {
  /** Shows the consent form if the user's region requires one and it has not been answered. */
  gatherConsent: () => Promise<AdConsent>;
  showPrivacyOptions: () => Promise<AdConsent>;
  /** Requires canRequestAds. */
  initializeSdk: () => Promise<void>;
  /** Requests an ad when it mounts, and has no height until one has loaded. */
  BannerView: ComponentType<BannerViewProps>;
};

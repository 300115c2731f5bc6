import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  MobileAds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import { logError } from '../log-error.ts';
import { BannerView } from './banner-view.tsx';
import type { AdConsent, AdService } from './types.ts';

function convertConsent(info: AdsConsentInfo): AdConsent {
  return {
    canRequestAds: info.canRequestAds,
    hasPrivacyOptions:
      info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

export const adService: AdService = {
  async gatherConsent() {
    try {
      return convertConsent(await AdsConsent.gatherConsent());
    } catch (error) {
      logError(error);
      // The answer from an earlier launch still applies.
      return convertConsent(await AdsConsent.getConsentInfo());
    }
  },
  showPrivacyOptions: async () => convertConsent(await AdsConsent.showPrivacyOptionsForm()),
  async initializeSdk() {
    await MobileAds().initialize();
  },
  BannerView,
};

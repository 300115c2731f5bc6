import { useRef } from 'react';
import { Platform } from 'react-native';
import { BannerAd, BannerAdSize, TestIds, useForeground } from 'react-native-google-mobile-ads';
import type { BannerViewProps } from './types.ts';

const CONFIGURED_UNIT_ID =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID
    : process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID;

export function BannerView({ onLoad }: BannerViewProps) {
  const bannerRef = useRef<BannerAd>(null);

  // iOS can terminate the web view of a suspended app, which leaves the banner blank.
  useForeground(() => {
    if (Platform.OS === 'ios') bannerRef.current?.load();
  });

  return (
    <BannerAd
      ref={bannerRef}
      unitId={CONFIGURED_UNIT_ID || TestIds.ADAPTIVE_BANNER}
      size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
      onAdLoaded={onLoad}
    />
  );
}

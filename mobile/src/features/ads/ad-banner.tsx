import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { Column } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useCanShowAds } from './use-can-show-ads.ts';

function BannerFrame() {
  const { BannerView } = useServices().ads;
  const colors = useColors();
  const isFocused = useIsFocused();
  const [isLoaded, setIsLoaded] = useState(false);

  // A loaded ad stays mounted, so the layout does not shift on return. An unfilled one retries.
  if (!isLoaded && !isFocused) return null;
  const frameStyle = {
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <Column align="center" style={isLoaded && frameStyle}>
      <BannerView onLoad={() => setIsLoaded(true)} />
    </Column>
  );
}

export function AdBanner() {
  return useCanShowAds() ? <BannerFrame /> : null;
}

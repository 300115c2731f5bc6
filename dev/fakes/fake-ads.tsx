import { useEffect, useState } from 'react';
import type { AdService, BannerViewProps } from '../../mobile/src/platform/ads/types.ts';
import { Column } from '../../mobile/src/ui/layout.tsx';
import { Text } from '../../mobile/src/ui/text.tsx';
import { useColors } from '../../mobile/src/ui/theme/use-colors.ts';
import type { DevControls } from './dev-controls.ts';

const BANNER_HEIGHT = 100;

/** onCall receives the name of each SDK function that the app calls. */
export function createFakeAds(controls: DevControls, onCall?: (name: string) => void): AdService {
  function answerConsent(functionName: string) {
    onCall?.(functionName);
    const { canRequestAds } = controls.getState();
    return Promise.resolve({ canRequestAds, hasPrivacyOptions: true });
  }

  function BannerView({ onLoad }: BannerViewProps) {
    const backgroundColor = useColors().surfaceVariant;
    const [isFilled] = useState(controls.getState().isAdFilled);
    useEffect(() => {
      if (isFilled) onLoad();
    }, [isFilled, onLoad]);

    if (!isFilled) return null;
    return (
      <Column
        align="center"
        justify="center"
        style={{ width: '100%', height: BANNER_HEIGHT, backgroundColor }}
      >
        <Text variant="label" color="textMuted">
          Ad placeholder
        </Text>
      </Column>
    );
  }

  return {
    gatherConsent: () => answerConsent('gatherConsent'),
    showPrivacyOptions: () => answerConsent('showPrivacyOptions'),
    initializeSdk() {
      onCall?.('initializeSdk');
      return Promise.resolve();
    },
    BannerView,
  };
}

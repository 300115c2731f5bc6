import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@well/domain/text';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context.ts';
import { canSignIn } from '../../sync/session/sign-in.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { useAccount } from '../account/account-context.ts';
import { SignInButton } from '../account/sign-in-button.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { WellCrossSection } from '../wells/well-cross-section.tsx';

const ILLUSTRATED_WELL = {
  totalDepthM: 40,
  casingTopHeightM: 1,
  waterLevelM: 18,
  pumpIntakeM: 29,
  screenTopM: 32,
  screenBottomM: 38,
};

export function WelcomeScreen() {
  const services = useServices();
  const { database, session } = useAccount();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isGuest = session.type === 'guest';

  function acceptDisclaimer() {
    const disclaimerAcceptedAt = services.getCurrentTime().toISOString();
    return database.settings.update({ disclaimerAcceptedAt });
  }
  const acceptAction = useAsyncAction(acceptDisclaimer);

  return (
    <Screen>
      <ScrollBody>
        <Column align="center" justify="center" style={{ flexGrow: 1, paddingTop: SPACING.lg }}>
          {!isShortWindow && (
            <WellCrossSection section={ILLUSTRATED_WELL} width={Math.min(240, height * 0.24)} />
          )}
        </Column>
        <Text role="heading" variant="title">
          Know your well
        </Text>
        <Text variant="input" color="textMuted" style={{ lineHeight: 24 }}>
          Measure the water level with your phone’s speaker and microphone, and keep a log that
          works offline.
        </Text>
        <Notice tone="info" title={DISCLAIMER_TITLE} message={DISCLAIMER_TEXT} />
        {/* The actions scroll with the body, so that they cannot cover the notice that they accept. */}
        <Column gap="sm" style={{ paddingBottom: insets.bottom }}>
          <Text variant="caption" color="textMuted" align="center">
            By continuing you accept the notice above.
          </Text>
          {acceptAction.hasFailed && <WriteErrorNotice />}
          {isGuest && <SignInButton beforeSwitch={acceptDisclaimer} />}
          <Button
            variant={isGuest && canSignIn(services) ? 'secondary' : 'primary'}
            label={isGuest ? 'Use without account' : 'Continue'}
            onPress={acceptAction.startAction}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

import { useWindowDimensions } from 'react-native';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { WellCrossSection } from '../wells/well-cross-section.tsx';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from './disclaimer.ts';

const ILLUSTRATED_WELL = {
  totalDepthM: 40,
  casingTopHeightM: 1,
  waterLevelM: 18,
  pumpIntakeM: 29,
  screenTopM: 32,
  screenBottomM: 38,
};

export function WelcomeScreen() {
  const database = useDatabase();
  const { getCurrentTime } = useServices();
  const { height } = useWindowDimensions();
  const acceptAction = useAsyncAction(() =>
    database.settings.update({ disclaimerAcceptedAt: getCurrentTime().toISOString() }),
  );

  return (
    <Screen
      footer={
        <>
          <Text variant="caption" color="textMuted" align="center">
            By continuing you accept the notice above.
          </Text>
          <SaveFooter
            label="Use without account"
            action={acceptAction}
            onPress={acceptAction.startAction}
          />
        </>
      }
    >
      <ScrollBody>
        <Column align="center" justify="center" style={{ flexGrow: 1, paddingTop: SPACING.lg }}>
          <WellCrossSection section={ILLUSTRATED_WELL} width={Math.min(240, height * 0.24)} />
        </Column>
        <Text role="heading" variant="title">
          Know your well
        </Text>
        <Text variant="input" color="textMuted" style={{ lineHeight: 24 }}>
          Measure the water level with your phone’s speaker and microphone, and keep a log that
          works offline.
        </Text>
        <Notice tone="info" title={DISCLAIMER_TITLE} message={DISCLAIMER_TEXT} />
      </ScrollBody>
    </Screen>
  );
}

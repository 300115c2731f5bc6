import { useRouter } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Timer from 'lucide-react-native/icons/timer';
import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Divider } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { ReportRow } from './report-row.tsx';

export function ToolsScreen() {
  const router = useRouter();
  return (
    <Screen header={<TabHeader title="Tools" />}>
      <ScrollBody>
        <Text color="textMuted">
          Take a quick reading at any well. You can save it to a well afterwards.
        </Text>
        <Card isList>
          <LinkRow
            icon={AudioWaveform}
            title="Level meter"
            description="Find the depth to water by sound"
            onPress={() => router.navigate('/level-meter')}
          />
          <Divider />
          <LinkRow
            icon={Timer}
            title="Yield calculator"
            description="Find the flow with a container and a stopwatch"
            onPress={() => router.navigate('/yield-calculator')}
          />
        </Card>
        <Card isList>
          <ReportRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

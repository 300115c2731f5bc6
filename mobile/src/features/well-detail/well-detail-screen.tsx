import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, IconButton } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { describeWell } from '../wells/well-text.ts';
import { LogTab } from './log-tab.tsx';

export function WellDetailScreen({ log }: { log: WellLog }) {
  const router = useRouter();
  const formatter = useFormatter();
  const { well } = log;
  const casingText =
    well.casingDiameterMm === undefined
      ? ''
      : ` · ${formatter.formatShortQuantity(well.casingDiameterMm, 'diameter')} casing`;

  return (
    <Screen
      header={
        <StackHeader title={well.name} subtitle={describeWell(well, formatter) + casingText}>
          <IconButton
            label="Edit well"
            icon={Pencil}
            onPress={() => router.navigate(`/wells/${well.id}/edit`)}
          />
        </StackHeader>
      }
      footer={
        <Button
          label="Measure level"
          onPress={() => router.navigate(`/wells/${well.id}/level-meter`)}
        />
      }
    >
      <LogTab log={log} />
    </Screen>
  );
}

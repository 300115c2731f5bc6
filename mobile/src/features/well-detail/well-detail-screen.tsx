import { describeWell } from '@well/domain/text';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { ChartsTab } from '../charts/charts-tab.tsx';
import { DiagnosticsTab } from '../diagnostics/diagnostics-tab.tsx';
import { useDiagnoses } from '../diagnostics/use-diagnoses.ts';
import { PhotosTab } from '../photos/photos-tab.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { LogTab } from './log-tab.tsx';
import { NewPumpingTestLink, RunningPumpingTestLink } from './pumping-test-links.tsx';
import { WellOverview } from './well-overview.tsx';

const TABS = ['Log', 'Charts', 'Diagnostics', 'Photos'] as const;
const TAB_OPTIONS = TABS.map((tab) => ({ value: tab, label: tab }));

export function WellDetailScreen({ log }: { log: WellLog }) {
  const router = useRouter();
  const formatter = useFormatter();
  const isNarrowWindow = useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Log');
  const { diagnoses, rerunDiagnostics } = useDiagnoses(log);
  const { well } = log;
  const runningTest = log.pumpingTests.find(({ isFinished }) => !isFinished);
  const casingText =
    well.casingDiameterMm === undefined
      ? ''
      : ` · ${formatter.formatShortQuantity(well.casingDiameterMm, 'diameter')} casing`;

  function openWellRoute(path: string) {
    router.navigate(`/wells/${well.id}/${path}`);
  }

  // In a short window the link scrolls with the log, since a pinned one would leave it no room.
  const runningTestLink = runningTest && <RunningPumpingTestLink test={runningTest} />;
  const overview = (
    <Column gap="md">
      {isShortWindow && runningTestLink}
      <WellOverview log={log} diagnoses={diagnoses} onStatusPress={() => setTab('Diagnostics')} />
      {!runningTest && <NewPumpingTestLink wellId={well.id} />}
    </Column>
  );

  return (
    <Screen
      header={
        <StackHeader title={well.name} subtitle={describeWell(well, formatter) + casingText}>
          <IconButton label="Edit well" icon={Pencil} onPress={() => openWellRoute('edit')} />
        </StackHeader>
      }
      footer={
        <Row wrap gap="sm" align="stretch">
          <Button grow label="Measure level" onPress={() => openWellRoute('level-meter')} />
          <Button
            grow
            variant="secondary"
            label={isNarrowWindow ? 'Yield' : 'Measure yield'}
            onPress={() => openWellRoute('yield-calculator')}
          />
          <Button grow variant="secondary" label="Report" onPress={() => openWellRoute('report')} />
        </Row>
      }
    >
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        {!isShortWindow && runningTestLink}
        <SegmentedControl
          role="tab"
          label="Sections"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'Log' && <LogTab log={log} overview={overview} />}
      {tab === 'Charts' && <ChartsTab log={log} />}
      {tab === 'Diagnostics' && (
        <DiagnosticsTab wellId={well.id} diagnoses={diagnoses} onRerun={rerunDiagnostics} />
      )}
      {tab === 'Photos' && <PhotosTab log={log} />}
    </Screen>
  );
}

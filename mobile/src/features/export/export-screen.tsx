import { useState } from 'react';
import { StackHeader } from '../../ui/header.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { ArchivePanel } from './archive-panel.tsx';
import { CsvPanel } from './csv-panel.tsx';
import type { CsvTableName } from './csv-tables.ts';
import { ExportButtons } from './export-buttons.tsx';
import { RestoreButton } from './restore-button.tsx';
import { RestorePanel } from './restore-panel.tsx';
import { TaskFooter } from './task-footer.tsx';
import { useFileTask } from './use-file-task.ts';

const TABS = [
  { value: 'archive', label: 'Archive' },
  { value: 'csv', label: 'Spreadsheet' },
  { value: 'restore', label: 'Restore' },
] as const;

type Tab = (typeof TABS)[number]['value'];

export function ExportScreen() {
  const [tab, setTab] = useState<Tab>('archive');
  const [tableName, setTableName] = useState<CsvTableName>('measurements');
  const task = useFileTask();

  function selectTab(selectedTab: Tab) {
    if (task.progress !== undefined) return;
    task.clearOutcome();
    setTab(selectedTab);
  }

  const footer = (
    <TaskFooter progress={task.progress}>
      {tab === 'restore' ? (
        <RestoreButton task={task} />
      ) : (
        <ExportButtons content={tab === 'csv' ? tableName : 'archive'} task={task} />
      )}
    </TaskFooter>
  );
  return (
    <Screen header={<StackHeader title="Export and restore" />} footer={footer}>
      {/* A new key resets the scroll offset, so that the outcome is in view. */}
      <ScrollBody key={task.outcome?.title}>
        <SegmentedControl role="tab" label="Task" options={TABS} value={tab} onChange={selectTab} />
        {task.outcome && <Notice {...task.outcome} />}
        {tab === 'archive' && <ArchivePanel />}
        {tab === 'csv' && <CsvPanel tableName={tableName} onChange={setTableName} />}
        {tab === 'restore' && <RestorePanel />}
      </ScrollBody>
    </Screen>
  );
}

import { readArchive } from '@well/domain/export';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { restoreContent } from '../../database/archive/restore-content.ts';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { describeRestoreError, describeRestoreResult } from './export-text.ts';
import type { FileTask, ProgressReporter } from './use-file-task.ts';

export function RestoreButton({ task }: { task: FileTask }) {
  const database = useDatabase();
  const { pickFile } = useServices();

  async function restoreArchive(reportProgress: ProgressReporter) {
    reportProgress({ label: 'Opening the file', fraction: 0 });
    const file = await pickFile();
    if (file === undefined) return undefined;
    const content = await readArchive(file, (fraction) =>
      reportProgress({ label: 'Checking the archive', fraction: fraction / 2 }),
    );
    const result = await restoreContent(database, content, (fraction) =>
      reportProgress({ label: 'Restoring', fraction: (1 + fraction) / 2 }),
    );
    return describeRestoreResult(result);
  }

  return (
    <Button
      icon={FolderOpen}
      label="Choose archive"
      onPress={() => task.startTask(restoreArchive, describeRestoreError)}
    />
  );
}

import { writeArchive } from '@well/domain/export';
import { formatLocalDate } from '@well/domain/records';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { readExportContent, readExportRecords } from '../../database/archive/export-content.ts';
import { useDatabase } from '../../database/database-context.ts';
import type { SharedFile } from '../../platform/files/types.ts';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { CSV_TABLES, type CsvTableName } from './csv-tables.ts';
import { describeExportError, describeMissingPhotos, type TaskOutcome } from './export-text.ts';
import type { FileTask, ProgressReporter } from './use-file-task.ts';

type Destination = 'save' | 'share';

export function ExportButtons({
  content,
  task,
}: {
  content: 'archive' | CsvTableName;
  task: FileTask;
}) {
  const database = useDatabase();
  const formatter = useFormatter();
  const { saveFile, shareFile, getCurrentTime, locale, logError } = useServices();
  const getCurrentDate = () => formatLocalDate(getCurrentTime());

  /** The share sheet does not report whether the file was sent, so it has no outcome. */
  async function sendFile(
    file: SharedFile,
    destination: Destination,
  ): Promise<TaskOutcome | undefined> {
    if (destination === 'share') await shareFile(file);
    else if (await saveFile(file)) return { tone: 'ok', title: 'File saved', message: file.name };
    return undefined;
  }

  async function exportArchive(destination: Destination, reportProgress: ProgressReporter) {
    const onProgress = (fraction: number) =>
      reportProgress({ label: 'Packing the archive', fraction });
    let missingPhotoCount = 0;
    const file: SharedFile = {
      name: `Well archive ${getCurrentDate()}.zip`,
      mimeType: 'application/zip',
      async content(writeChunk) {
        const archiveContent = await readExportContent(database, logError);
        const options = { createdAt: getCurrentTime(), writeChunk, onProgress };
        missingPhotoCount = (await writeArchive(archiveContent, options)).missingPhotoCount;
      },
    };
    onProgress(0);
    const outcome = await sendFile(file, destination);
    return missingPhotoCount > 0 ? describeMissingPhotos(missingPhotoCount) : outcome;
  }

  async function exportCsv(
    tableName: CsvTableName,
    destination: Destination,
    reportProgress: ProgressReporter,
  ) {
    const { label, formatCsv } = CSV_TABLES[tableName];
    reportProgress({ label: 'Making the spreadsheet', fraction: 0 });
    const options = { formatter, decimalSeparator: locale.decimalSeparator };
    const csv = formatCsv(await readExportRecords(database), options);
    // Bytes reach the file unchanged, whereas a native string conversion may drop the BOM.
    const bytes = new TextEncoder().encode(csv);
    return sendFile(
      { name: `${label} ${getCurrentDate()}.csv`, mimeType: 'text/csv', content: bytes },
      destination,
    );
  }

  function startExport(destination: Destination) {
    task.startTask(
      (reportProgress) =>
        content === 'archive'
          ? exportArchive(destination, reportProgress)
          : exportCsv(content, destination, reportProgress),
      describeExportError,
    );
  }

  return (
    <Row wrap gap="sm" align="stretch">
      <Button grow icon={Download} label="Save to files" onPress={() => startExport('save')} />
      <Button
        grow
        variant="secondary"
        icon={Share}
        label="Share"
        onPress={() => startExport('share')}
      />
    </Row>
  );
}

import {
  assertFileSize,
  ImportError,
  previewImport,
  type ImportPreview,
} from '@well/domain/import';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { describeFileError, LIMITS_TEXT, quoteText } from './import-text.ts';
import { StepFrame } from './step-frame.tsx';

export type ImportFile = { name: string; preview: ImportPreview };

export function FileStep({
  wellName,
  onRead,
}: {
  wellName: string;
  onRead: (file: ImportFile) => void;
}) {
  const { pickFile } = useServices();
  const [fileError, setFileError] = useState<{ title: string; message: string }>();

  const readAction = useAsyncAction(async () => {
    setFileError(undefined);
    const file = await pickFile();
    if (!file) return;
    try {
      assertFileSize(file.byteCount);
      onRead({ name: file.name, preview: await previewImport(await file.readBytes()) });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setFileError({
        title: `Cannot import ${quoteText(file.name)}`,
        message: describeFileError(error),
      });
    }
  });

  const footer = (
    <>
      {fileError && <Notice tone="warning" {...fileError} />}
      {readAction.hasFailed && (
        <Notice
          tone="warning"
          title="Could not open the file"
          message="If it is in cloud storage, download it to the phone first."
        />
      )}
      <Button
        label={readAction.isPending ? 'Reading the file' : 'Choose a file'}
        isBusy={readAction.isPending}
        onPress={readAction.startAction}
      />
    </>
  );
  return (
    <StepFrame wellName={wellName} step="File" footer={footer}>
      <MessageState
        icon={FileUp}
        title="Bring in earlier readings"
        message="With the history of your well, charts and diagnostics are useful from the first day."
      />
      <Card isList>
        <ListRow
          icon={FileSpreadsheet}
          title="CSV, TSV or Excel (.xlsx)"
          description={LIMITS_TEXT}
        />
        <Divider />
        <ListRow
          icon={Columns3}
          title="A date and a reading in each row"
          description="In any order, with or without titles"
        />
        <Divider />
        <ListRow
          icon={ListChecks}
          title="You check it first"
          description="Nothing is saved until you agree, and you can undo it"
        />
      </Card>
    </StepFrame>
  );
}

import { formatCount } from '@well/domain/text';
import { usePreventRemove } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { StepFrame } from './step-frame.tsx';
import type { ImportWriter } from './use-import-writer.ts';

type WriteProgressProps = { isUndoing: boolean; doneCount: number; totalCount: number };

/** Blocks navigation, since leaving would lose the result and its undo. */
function WriteProgress({ isUndoing, doneCount, totalCount }: WriteProgressProps) {
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  usePreventRemove(true, () => setHasTriedToLeave(true));
  const title = isUndoing ? 'Undoing the import' : 'Importing';
  return (
    <MessageState
      icon={isUndoing ? Undo2 : FileUp}
      title={title}
      message={`${doneCount} of ${formatCount(totalCount, 'reading')}. Keep the app open.`}
    >
      <Column gap="lg" style={{ alignSelf: 'stretch' }}>
        <ProgressBar label={title} fraction={doneCount / totalCount} />
        {hasTriedToLeave && (
          <Notice tone="info" message="You can leave as soon as this has finished." />
        )}
      </Column>
    </MessageState>
  );
}

export function ResultStep({ wellName, writer }: { wellName: string; writer: ImportWriter }) {
  const closeScreen = useCloseScreen();
  const { rows, savedCount, deletedCount, saveAction, undoAction } = writer;
  const undoButton = (
    <Button variant="secondary" icon={Undo2} label="Undo import" onPress={undoAction.startAction} />
  );

  if (saveAction.isPending || undoAction.isPending) {
    const isUndoing = undoAction.isPending;
    return (
      <StepFrame wellName={wellName}>
        <WriteProgress
          isUndoing={isUndoing}
          doneCount={isUndoing ? deletedCount : savedCount}
          totalCount={isUndoing ? savedCount : rows.length}
        />
      </StepFrame>
    );
  }
  if (undoAction.hasFailed) {
    return (
      <StepFrame
        wellName={wellName}
        footer={<Button label="Try again" onPress={undoAction.startAction} />}
      >
        <MessageState
          icon={TriangleAlert}
          tone="warning"
          title="Could not undo the import"
          message={`Your log still has ${formatCount(savedCount - deletedCount, 'imported reading')}. Check that the phone has free storage, then try again.`}
        />
      </StepFrame>
    );
  }
  if (deletedCount > 0) {
    const footer = (
      <>
        <Button variant="secondary" label="Back to the preview" onPress={writer.resetWriter} />
        <Button label="Done" onPress={closeScreen} />
      </>
    );
    return (
      <StepFrame wellName={wellName} footer={footer}>
        <MessageState icon={Undo2} title="Import undone" message="Your log is as it was before." />
      </StepFrame>
    );
  }
  if (saveAction.hasFailed) {
    const footer = (
      <>
        {savedCount > 0 && undoButton}
        <Button label="Try again" onPress={() => saveAction.startAction(rows)} />
      </>
    );
    return (
      <StepFrame wellName={wellName} footer={footer}>
        <MessageState
          icon={TriangleAlert}
          tone="warning"
          title="Could not finish the import"
          message={`Saved ${savedCount} of ${formatCount(rows.length, 'reading')}. Check that the phone has free storage, then try again.`}
        />
      </StepFrame>
    );
  }
  const footer = (
    <>
      {undoButton}
      <Button label="Done" onPress={closeScreen} />
    </>
  );
  return (
    <StepFrame wellName={wellName} footer={footer}>
      <MessageState
        icon={CircleCheck}
        tone="ok"
        title={`${formatCount(savedCount, 'reading')} imported`}
        message="Your log, charts and diagnostics are up to date. You can undo the import until you leave this screen."
      />
    </StepFrame>
  );
}

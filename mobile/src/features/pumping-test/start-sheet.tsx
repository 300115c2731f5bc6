import { formatLocalTimestamp, type Well } from '@well/domain/records';
import { useRef } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import type { TestDraft } from './setup-form-values.ts';

const PREPARATION_TEXTS = {
  acoustic: 'Fix the phone over the opening so that it cannot fall in, with the volume up.',
  manual: 'Have the tape ready.',
};

type StartSheetProps = { well: Well; draft: TestDraft; onCancel: () => void };

export function StartSheet({ well, draft, onCancel }: StartSheetProps) {
  const database = useDatabase();
  const { getCurrentTime } = useServices();
  const startedAtRef = useRef<string>(undefined);

  const startAction = useAsyncAction(async () => {
    // The pump runs from the first press, also when the write has to be repeated.
    const startedAt = startedAtRef.current ?? formatLocalTimestamp(getCurrentTime());
    startedAtRef.current = startedAt;
    if (well.casingDiameterMm === undefined) {
      await database.wells.update(well.id, { casingDiameterMm: draft.casingDiameterMm });
    }
    await database.pumpingTests.insert({ ...draft, wellId: well.id, startedAt });
  });

  return (
    <ConfirmationSheet
      title="Switch the pump on"
      message={`${PREPARATION_TEXTS[draft.method]} Tap below at the moment the pump starts. The first reading follows in 30 seconds. Readings and warnings pause if you lock the phone or leave the test.`}
      confirmLabel="Pump is on: start"
      cancelLabel="Not yet"
      isBusy={startAction.isPending}
      onConfirm={startAction.startAction}
      onCancel={onCancel}
    >
      {well.pumpIntakeM === undefined && (
        <Notice
          tone="watch"
          message="This well has no pump intake depth, so the app cannot warn you before the pump runs dry."
        />
      )}
      {startAction.hasFailed && <WriteErrorNotice />}
    </ConfirmationSheet>
  );
}

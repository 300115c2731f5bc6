import type { Well } from '@well/domain/records';
import Ruler from 'lucide-react-native/icons/ruler';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { describeTapeCorrection } from '../measurements/measurement-text.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';

export function TapeCorrectionNotice({ well }: { well: Well }) {
  const database = useDatabase();
  const formatter = useFormatter();
  const removeAction = useAsyncAction(() =>
    database.wells.update(well.id, { soundSpeedFactor: undefined }),
  );
  if (well.soundSpeedFactor === undefined) return null;
  return (
    <Notice
      tone="info"
      icon={Ruler}
      title={describeTapeCorrection(well.soundSpeedFactor, formatter)}
      message="If you change the air temperature, check against a tape again."
    >
      <Button variant="text" label="Remove correction" onPress={removeAction.startAction} />
      {removeAction.hasFailed && <WriteErrorNotice />}
    </Notice>
  );
}

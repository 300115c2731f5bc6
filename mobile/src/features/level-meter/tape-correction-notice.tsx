import type { Well } from '@well/domain/records';
import { describeTapeCorrection } from '@well/domain/text';
import Ruler from 'lucide-react-native/icons/ruler';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

type TapeCorrectionNoticeProps = {
  well: Well;
  /** The temperature that the next measurement will use. */
  airTempC?: number | null;
};

export function TapeCorrectionNotice({
  well,
  airTempC = well.airTempC,
}: TapeCorrectionNoticeProps) {
  const database = useDatabase();
  const formatter = useFormatter();
  const removeAction = useAsyncAction(() =>
    database.wells.update(well.id, { soundSpeedFactor: undefined }),
  );
  if (well.soundSpeedFactor === undefined) return null;
  // soundSpeedFactor already compensates any error in well.airTempC.
  const isAirTempChanged = well.airTempC !== undefined && airTempC !== well.airTempC;
  return (
    <Notice
      tone={isAirTempChanged ? 'watch' : 'info'}
      icon={Ruler}
      title={describeTapeCorrection(well.soundSpeedFactor, formatter)}
      message={
        isAirTempChanged
          ? 'It was made at another air temperature. Remove it, or check against a tape again.'
          : 'If you change the air temperature, check against a tape again.'
      }
    >
      <Button variant="text" label="Remove correction" onPress={removeAction.startAction} />
      {removeAction.hasFailed && <WriteErrorNotice />}
    </Notice>
  );
}

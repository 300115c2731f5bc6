import { Button } from '../../ui/button.tsx';
import type { ActionStatus } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';

type SaveFooterProps = {
  label: string;
  action: ActionStatus;
  onPress: (() => void) | undefined;
};

export function SaveFooter({ label, action, onPress }: SaveFooterProps) {
  return (
    <>
      {action.hasFailed && <WriteErrorNotice />}
      <Button label={label} isBusy={action.isPending} onPress={onPress} />
    </>
  );
}

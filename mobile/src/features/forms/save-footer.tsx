import { Button } from '../../ui/button.tsx';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';

type SaveFooterProps = {
  label: string;
  action: { isPending: boolean; hasFailed: boolean };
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

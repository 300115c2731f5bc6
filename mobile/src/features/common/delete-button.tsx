import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/button.tsx';
import type { AsyncAction } from './use-async-action.ts';
import { WriteErrorNotice } from './write-error-notice.tsx';

type DeleteButtonProps = { label: string; action: AsyncAction<[id: string]>; recordId: string };

export function DeleteButton({ label, action, recordId }: DeleteButtonProps) {
  return (
    <>
      {action.hasFailed && <WriteErrorNotice title="Could not delete" />}
      <Button
        variant="destructive"
        icon={Trash}
        label={label}
        isBusy={action.isPending}
        onPress={() => action.startAction(recordId)}
      />
    </>
  );
}

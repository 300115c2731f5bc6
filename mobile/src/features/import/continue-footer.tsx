import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import type { AsyncAction } from '../common/use-async-action.ts';

type ContinueFooterProps = {
  label: string;
  action: AsyncAction<[]>;
  /** Disables the button, and says why. */
  missingText: string | undefined;
};

export function ContinueFooter({ label, action, missingText }: ContinueFooterProps) {
  return (
    <>
      {action.hasFailed && (
        <Notice
          tone="warning"
          title="Could not read the rows"
          message="Nothing was saved. Check the columns, then try again."
        />
      )}
      {missingText !== undefined && (
        <Text aria-live="polite" variant="caption" color="textMuted" align="center">
          {missingText}
        </Text>
      )}
      <Button
        label={label}
        isBusy={action.isPending}
        onPress={missingText === undefined ? action.startAction : undefined}
      />
    </>
  );
}

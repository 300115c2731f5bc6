import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/metrics.ts';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  return (
    <Sheet title={props.title} onDismiss={props.onCancel}>
      <Text>{props.message}</Text>
      {props.children}
      <Column gap="sm" style={{ marginTop: SPACING.sm }}>
        <Button
          variant={props.isDestructive ? 'destructive' : 'primary'}
          label={props.confirmLabel}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
        <Button
          variant="secondary"
          label={props.cancelLabel}
          onPress={props.isBusy ? undefined : props.onCancel}
        />
      </Column>
    </Sheet>
  );
}

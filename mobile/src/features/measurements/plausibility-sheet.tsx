import type { PlausibilityWarning } from '@well/domain/geometry';
import type { Formatter } from '@well/domain/units';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

function describeWarning(warning: PlausibilityWarning, formatter: Formatter): string {
  const valueText = formatter.formatQuantity(warning.valueM, 'length');
  if (warning.reason === 'below_bottom') {
    const depthText = formatter.formatShortQuantity(warning.totalDepthM, 'length');
    return `${valueText} is below the bottom of this well, which is ${depthText} deep.`;
  }
  const previousText = formatter.formatQuantity(warning.previous.valueM, 'length');
  const dateText = formatter.formatDate(warning.previous.takenAt);
  return `${valueText} is far from the previous reading, ${previousText} on ${dateText}.`;
}

type PlausibilitySheetProps = {
  warning: PlausibilityWarning;
  onConfirm: () => void;
  onCancel: () => void;
};

export function PlausibilitySheet({ warning, ...handlers }: PlausibilitySheetProps) {
  return (
    <ConfirmationSheet
      title="Is this right?"
      message={describeWarning(warning, useFormatter())}
      confirmLabel="Save anyway"
      cancelLabel="Check again"
      {...handlers}
    />
  );
}

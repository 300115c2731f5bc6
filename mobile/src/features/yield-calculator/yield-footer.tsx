import type { Well } from '@well/domain/records';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import type { ActionStatus } from '../common/use-async-action.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import type { Stopwatch } from './use-stopwatch.ts';

/** A longer name wraps the button's label at 320 dp. */
const MAX_LABEL_NAME_LENGTH = 20;

function getSaveLabel(well: Well | undefined): string {
  if (!well) return 'Save to a well';
  return well.name.length > MAX_LABEL_NAME_LENGTH ? 'Save to this well' : `Save to ${well.name}`;
}

type YieldFooterProps = {
  well: Well | undefined;
  stopwatch: Stopwatch;
  saveAction: ActionStatus;
  onSave: () => void;
};

export function YieldFooter({ well, stopwatch, saveAction, onSave }: YieldFooterProps) {
  if (!stopwatch.startTime) {
    return <SaveFooter label={getSaveLabel(well)} action={saveAction} onPress={onSave} />;
  }
  return (
    <Row wrap gap="sm" align="stretch">
      <Button variant="secondary" label="Cancel" onPress={stopwatch.cancelTiming} />
      <Button grow label="Container is full" onPress={stopwatch.stopTiming} />
    </Row>
  );
}

import { useSyncExternalStore } from 'react';
import { useDatabase } from '../../mobile/src/database/database-context.ts';
import { useAsyncAction } from '../../mobile/src/features/common/use-async-action.ts';
import { useServices } from '../../mobile/src/platform/services-context.ts';
import { Button } from '../../mobile/src/ui/button.tsx';
import { ChipGroup } from '../../mobile/src/ui/chip-group.tsx';
import { Field } from '../../mobile/src/ui/field.tsx';
import { Column } from '../../mobile/src/ui/layout.tsx';
import { SwitchRow } from '../../mobile/src/ui/list-row.tsx';
import { Notice } from '../../mobile/src/ui/notice.tsx';
import { Sheet } from '../../mobile/src/ui/sheet.tsx';
import type { DevControls } from '../fakes/dev-controls.ts';
import { DEV_USERS } from '../fakes/dev-users.ts';
import { loadSampleWells } from '../sample-data/load-sample-wells.ts';
import { RenderErrorButton } from './render-error-button.tsx';
import { SensorControls } from './sensor-controls.tsx';
import { StoreControls } from './store-controls.tsx';

const SIGN_IN_OPTIONS = [
  ...DEV_USERS.map(({ subject, displayName }) => ({ value: subject, label: displayName })),
  { value: null, label: 'Cancelled' },
];

type ControlSheetProps = {
  controls: DevControls;
  hasDeviceSensors: boolean;
  onDismiss: () => void;
};

export function ControlSheet({ controls, hasDeviceSensors, onDismiss }: ControlSheetProps) {
  const state = useSyncExternalStore(controls.addChangeListener, controls.getState);
  const database = useDatabase();
  const { getCurrentTime } = useServices();
  const loadAction = useAsyncAction(async () => {
    await loadSampleWells(database, getCurrentTime());
    onDismiss();
  });

  function interruptAudio() {
    controls.interruptAudio();
    onDismiss();
  }

  return (
    <Sheet title="Dev controls" onDismiss={onDismiss}>
      <Button
        label="Load sample wells"
        variant="secondary"
        isBusy={loadAction.isPending}
        onPress={loadAction.startAction}
      />
      {loadAction.hasFailed && (
        <Notice tone="warning" message="A write failed. The console has the error." />
      )}
      {state.sensorSource === 'simulated' && (
        <Button label="Interrupt audio" variant="secondary" onPress={interruptAudio} />
      )}
      <Column>
        <Field label="Google sign-in">
          <ChipGroup<string | null>
            label="Google sign-in"
            options={SIGN_IN_OPTIONS}
            value={state.signInSubject}
            onChange={(signInSubject) => controls.setState({ signInSubject })}
          />
        </Field>
        <SwitchRow
          title="Offline"
          value={state.isOffline}
          onChange={(isOffline) => controls.setState({ isOffline })}
        />
        <SwitchRow
          title="Fail writes"
          value={state.isWriteFailing}
          onChange={(isWriteFailing) => controls.setState({ isWriteFailing })}
        />
        {hasDeviceSensors && (
          <SwitchRow
            title="Simulate microphone and GPS"
            value={state.sensorSource === 'simulated'}
            onChange={(isSimulated) =>
              controls.setState({ sensorSource: isSimulated ? 'simulated' : 'device' })
            }
          />
        )}
        {state.sensorSource === 'simulated' && (
          <SensorControls state={state} isPhone={hasDeviceSensors} onChange={controls.setState} />
        )}
      </Column>
      <StoreControls state={state} onChange={controls.setState} />
      <RenderErrorButton />
    </Sheet>
  );
}

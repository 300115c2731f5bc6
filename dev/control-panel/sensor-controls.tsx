import { ChipGroup } from '../../mobile/src/ui/chip-group.tsx';
import { Field } from '../../mobile/src/ui/field.tsx';
import { Column } from '../../mobile/src/ui/layout.tsx';
import { SwitchRow } from '../../mobile/src/ui/list-row.tsx';
import type { Option } from '../../mobile/src/ui/segmented-control.tsx';
import type { DevState } from '../fakes/dev-controls.ts';
import { SCENARIO_NAMES, SCENARIOS } from '../simulator/index.ts';

const SCENARIO_OPTIONS = SCENARIO_NAMES.map((value) => ({ value, label: SCENARIOS[value].label }));

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' },
] as const;

const ANSWER_OPTIONS = [
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
  { value: 'blocked', label: 'Deny permanently' },
] as const;

const GPS_OPTIONS = [
  { value: 'fix', label: 'Fix' },
  { value: 'failure', label: 'Failure' },
  { value: 'pending', label: 'Pending' },
] as const;

type SensorControlsProps = {
  state: DevState;
  isPhone: boolean;
  onChange: (changes: Partial<DevState>) => void;
};

export function SensorControls({ state, isPhone, onChange }: SensorControlsProps) {
  const { totalDepthM, airTempC } = SCENARIOS[state.scenarioName];
  const scenarioHint = `Measure it as a well of ${totalDepthM} m with air at ${airTempC} °C.`;

  function renderChoice<Key extends keyof DevState>(
    key: Key,
    label: string,
    options: readonly Option<DevState[Key]>[],
    hint?: string,
  ) {
    return (
      <Field label={label} hint={hint}>
        <ChipGroup
          label={label}
          options={options}
          value={state[key]}
          onChange={(value) => onChange({ [key]: value })}
        />
      </Field>
    );
  }

  return (
    <Column gap="sm">
      <SwitchRow
        title="Microphone busy"
        value={state.isMicrophoneBusy}
        onChange={(isMicrophoneBusy) => onChange({ isMicrophoneBusy })}
      />
      {renderChoice('scenarioName', 'Simulated well', SCENARIO_OPTIONS, scenarioHint)}
      {renderChoice('microphonePermission', 'Microphone permission', PERMISSION_OPTIONS)}
      {renderChoice('microphoneAnswer', 'Answer to the microphone request', ANSWER_OPTIONS)}
      {renderChoice('locationPermission', 'Location permission', PERMISSION_OPTIONS)}
      {renderChoice('locationAnswer', 'Answer to the location request', ANSWER_OPTIONS)}
      {renderChoice('gpsResult', 'GPS result', GPS_OPTIONS)}
      {!isPhone && (
        <>
          {renderChoice('cameraPermission', 'Camera permission', PERMISSION_OPTIONS)}
          {renderChoice('cameraAnswer', 'Answer to the camera request', ANSWER_OPTIONS)}
          {renderChoice('notificationPermission', 'Notification permission', PERMISSION_OPTIONS)}
          {renderChoice('notificationAnswer', 'Answer to the notification request', ANSWER_OPTIONS)}
        </>
      )}
    </Column>
  );
}

import type { Permission } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';

export function createFakePermission(
  controls: DevControls,
  name: 'microphone' | 'location' | 'camera' | 'notification',
): Permission {
  const stateKey = `${name}Permission` as const;
  const getState = () => Promise.resolve(controls.getState()[stateKey]);
  return {
    getState,
    requestAccess: () => {
      const state = controls.getState();
      const showsDialog = state[stateKey] === 'undetermined' || state[stateKey] === 'denied';
      if (showsDialog) controls.setState({ [stateKey]: state[`${name}Answer`] });
      return getState();
    },
  };
}

import type { NetworkService } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';

export function createFakeNetwork(controls: DevControls): NetworkService {
  return {
    isOnline: () => !controls.getState().isOffline,
    addListener: (onChange) => {
      let wasOffline = controls.getState().isOffline;
      return controls.addChangeListener(() => {
        const { isOffline } = controls.getState();
        if (isOffline === wasOffline) return;
        wasOffline = isOffline;
        onChange();
      });
    },
  };
}

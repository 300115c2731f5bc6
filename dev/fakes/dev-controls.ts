import type { PermissionState } from '../../mobile/src/platform/services.ts';
import type { ScenarioName } from '../simulator/index.ts';
import { DEV_USERS } from './dev-users.ts';

/** What the user chooses in the system's permission dialog. */
export type PermissionAnswer = Exclude<PermissionState, 'undetermined'>;

export type StorePurchase = {
  purchaseToken: string;
  status: 'pending' | 'purchased' | 'refunded';
  isFinished: boolean;
};

export type DevState = {
  scenarioName: ScenarioName;
  microphonePermission: PermissionState;
  microphoneAnswer: PermissionAnswer;
  /** Makes openSession reject, as it does during a call. */
  isMicrophoneBusy: boolean;
  locationPermission: PermissionState;
  locationAnswer: PermissionAnswer;
  /** With `pending`, getCurrentFix settles only after another value is selected. */
  gpsResult: 'fix' | 'failure' | 'pending';
  cameraPermission: PermissionState;
  cameraAnswer: PermissionAnswer;
  notificationPermission: PermissionState;
  notificationAnswer: PermissionAnswer;
  /** The user that Google sign-in returns; null cancels the sign-in. */
  signInSubject: string | null;
  /** What the store account holds. */
  storePurchase: StorePurchase | null;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  isStoreUnavailable: boolean;
  /** The result of the consent form and of the privacy options. */
  canRequestAds: boolean;
  isAdFilled: boolean;
  isOffline: boolean;
  isWriteFailing: boolean;
  /** Only the phone entry has a device microphone and GPS to select. */
  sensorSource: 'simulated' | 'device';
};

export type DevControls = {
  /** Returns the same object until the next setState call. */
  getState: () => DevState;
  setState: (changes: Partial<DevState>) => void;
  /** Returns the function that removes the listener. */
  addChangeListener: (listener: () => void) => () => void;
  interruptAudio: () => void;
  /** Returns the function that removes the listener. */
  addInterruptionListener: (listener: () => void) => () => void;
};

const DEFAULT_STATE: DevState = {
  scenarioName: 'clearEcho',
  microphonePermission: 'undetermined',
  microphoneAnswer: 'granted',
  isMicrophoneBusy: false,
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  gpsResult: 'fix',
  cameraPermission: 'undetermined',
  cameraAnswer: 'granted',
  notificationPermission: 'undetermined',
  notificationAnswer: 'granted',
  signInSubject: DEV_USERS[0].subject,
  storePurchase: null,
  purchaseOutcome: 'purchased',
  isStoreUnavailable: false,
  canRequestAds: true,
  isAdFilled: true,
  isOffline: false,
  isWriteFailing: false,
  sensorSource: 'simulated',
};

function createEmitter() {
  const listeners = new Set<() => void>();
  return {
    addListener: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: () => {
      for (const listener of [...listeners]) listener();
    },
  };
}

export function createDevControls(initialState: Partial<DevState> = {}): DevControls {
  let state = { ...DEFAULT_STATE, ...initialState };
  const changeEmitter = createEmitter();
  const interruptionEmitter = createEmitter();
  return {
    getState: () => state,
    setState: (changes) => {
      state = { ...state, ...changes };
      changeEmitter.notifyListeners();
    },
    addChangeListener: changeEmitter.addListener,
    interruptAudio: interruptionEmitter.notifyListeners,
    addInterruptionListener: interruptionEmitter.addListener,
  };
}

import Constants from 'expo-constants';
import { getItem, setItem } from 'expo-secure-store';
import { createDeviceServices } from '../../mobile/src/platform/device-services.ts';
import { createServerConnection } from '../../mobile/src/platform/server-connection.ts';
import type { NetworkService, Permission, Services } from '../../mobile/src/platform/services.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { createFakeAds } from '../fakes/fake-ads.tsx';
import { createFakeAudio } from '../fakes/fake-audio.ts';
import { createFakeLocation } from '../fakes/fake-location.ts';
import { createFakeNetwork } from '../fakes/fake-network.ts';
import { createFakePurchases } from '../fakes/fake-purchases.ts';
import { createFakeIdTokenRequester } from '../fakes/fake-sign-in.ts';
import { injectOfflineFailures } from '../fakes/offline-failures.ts';
import { persistStoreAccount } from '../fakes/persist-store-account.ts';
import { injectWriteFailures } from '../fakes/write-failures.ts';

function delegatePermission(getPermission: () => Permission): Permission {
  return {
    getState: () => getPermission().getState(),
    requestAccess: () => getPermission().requestAccess(),
  };
}

/** Returns a network that is online only while all of networks are. */
function combineNetworks(networks: NetworkService[]): NetworkService {
  return {
    isOnline: () => networks.every((network) => network.isOnline()),
    addListener: (onChange) => {
      const removers = networks.map((network) => network.addListener(onChange));
      return () => removers.forEach((removeListener) => removeListener());
    },
  };
}

/** The dev server runs on the computer that serves the bundle. */
function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:3000`;
}

/** Returns the device's services. controls can replace the sensors and inject failures. */
export function createPhoneServices(controls: DevControls): Services {
  persistStoreAccount(controls, { getItem, setItem });
  const deviceServices = createDeviceServices();
  const fakeSensors = { audio: createFakeAudio(controls), location: createFakeLocation(controls) };
  const getSensors = () =>
    controls.getState().sensorSource === 'device' ? deviceServices : fakeSensors;

  return {
    ...deviceServices,
    storage: injectWriteFailures(deviceServices.storage, controls),
    network: combineNetworks([deviceServices.network, createFakeNetwork(controls)]),
    server: injectOfflineFailures(createServerConnection(getDevServerUrl()), controls),
    requestGoogleIdToken: createFakeIdTokenRequester(controls),
    purchases: createFakePurchases(controls, deviceServices.generateId),
    ads: createFakeAds(controls),
    audio: {
      permission: delegatePermission(() => getSensors().audio.permission),
      openSession: () => getSensors().audio.openSession(),
    },
    location: {
      permission: delegatePermission(() => getSensors().location.permission),
      getCurrentFix: () => getSensors().location.getCurrentFix(),
    },
  };
}

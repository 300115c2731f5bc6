import type { Services } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';

/** Returns a storage whose writes reject while isWriteFailing is set, as on a full disk. */
export function injectWriteFailures(
  storage: Services['storage'],
  controls: DevControls,
): Services['storage'] {
  return {
    name: storage.name,
    rxdbVersion: storage.rxdbVersion,
    createStorageInstance: async (parameters) => {
      const instance = await storage.createStorageInstance(parameters);
      const bulkWrite = instance.bulkWrite.bind(instance);
      instance.bulkWrite = (rows, context) =>
        controls.getState().isWriteFailing
          ? Promise.reject(new Error('bulkWrite rejected: isWriteFailing is true'))
          : bulkWrite(rows, context);
      return instance;
    },
  };
}

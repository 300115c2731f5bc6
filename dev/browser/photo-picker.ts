import type { PhotoPicker, PickedImage } from '../../mobile/src/platform/services.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { createFakePermission } from '../fakes/fake-permission.ts';
import { SAMPLE_IMAGES } from '../sample-data/sample-images.ts';
import { selectFiles } from './select-files.ts';

async function selectImageFiles({ multiple = true } = {}): Promise<PickedImage[]> {
  const files = await selectFiles({ accept: 'image/*', multiple });
  return files.map((file) => ({ uri: URL.createObjectURL(file) }));
}

/** The library is a file input, and the camera returns the sample images in rotation. */
export function createBrowserPhotoPicker(controls: DevControls): PhotoPicker {
  let captureCount = 0;

  function captureSampleImage(): Promise<PickedImage[]> {
    const index = captureCount++ % SAMPLE_IMAGES.length;
    return Promise.resolve(SAMPLE_IMAGES.slice(index, index + 1));
  }

  return {
    cameraPermission: createFakePermission(controls, 'camera'),
    pickImages: (source) => (source === 'camera' ? captureSampleImage() : selectImageFiles()),
    pickSingleImage: async () => (await selectImageFiles({ multiple: false }))[0],
    recoverSelection: () => Promise.resolve(undefined),
  };
}

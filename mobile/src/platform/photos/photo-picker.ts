import { parseExifTimestamp } from '@well/domain/records';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker, PickedImage } from '../services.ts';
import { cameraPermission } from './camera-permission.ts';

/** The picker copies every original into the cache directory before it returns. */
const MAX_SELECTION_COUNT = 20;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

/** The file outlives the process, which Android may end while the picker is open. */
function getWellIdFile(): File {
  return new File(Paths.document, 'photo-picker-well-id.txt');
}

function convertToPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseExifTimestamp(exif?.DateTimeOriginal),
  }));
}

export const photoPicker: PhotoPicker = {
  cameraPermission,

  async pickImages(source, wellId) {
    await getWellIdFile().write(wellId);
    const result =
      source === 'camera'
        ? await launchCameraAsync(PICKER_OPTIONS)
        : await launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: true,
            selectionLimit: MAX_SELECTION_COUNT,
          });
    return convertToPickedImages(result);
  },

  async pickSingleImage() {
    // Without the file, recoverSelection does not add this image to the last well.
    const wellIdFile = getWellIdFile();
    if (wellIdFile.exists) wellIdFile.delete();
    return convertToPickedImages(await launchImageLibraryAsync(PICKER_OPTIONS))[0];
  },

  async recoverSelection() {
    const result = await getPendingResultAsync();
    if (result === null || !getWellIdFile().exists) return undefined;
    if ('code' in result)
      throw new Error(`The picker failed with ${result.code}: ${result.message}`);
    return { wellId: await getWellIdFile().text(), images: convertToPickedImages(result) };
  },
};

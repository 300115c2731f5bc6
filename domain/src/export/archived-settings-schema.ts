import { object, string } from 'yup';

const IMAGE_PREFIX_PATTERN = /^data:image\/(png|jpeg);base64,/;

function isImageDataUri(uri: string): boolean {
  const payload = uri.replace(IMAGE_PREFIX_PATTERN, '');
  return payload !== uri && !/[^A-Za-z0-9+/=]/.test(payload);
}

/** The device settings that an archive holds. */
export const archivedSettingsSchema = object({
  // The value becomes an image source in the report's HTML, which must load nothing remote.
  reportLogoDataUri: string().test(
    'imageDataUri',
    '${path} must be a base64 data URI of a PNG or JPEG image',
    (value) => value === undefined || isImageDataUri(value),
  ),
})
  .noUnknown()
  .strict();

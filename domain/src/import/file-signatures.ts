const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipFile(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

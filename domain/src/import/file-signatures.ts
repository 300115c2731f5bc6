const SIGNATURES = {
  zip: [0x50, 0x4b, 0x03, 0x04],
  utf8: [0xef, 0xbb, 0xbf],
  utf16le: [0xff, 0xfe],
};

export function hasSignature(bytes: Uint8Array, format: keyof typeof SIGNATURES): boolean {
  return SIGNATURES[format].every((byte, index) => bytes[index] === byte);
}

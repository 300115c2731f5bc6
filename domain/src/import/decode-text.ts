import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { strFromU8 } from 'fflate';
import { hasSignature } from './file-signatures.ts';

const REPLACEMENT_CHARACTER = '\uFFFD';

function decodeBytes(bytes: Uint8Array, encoding: 'utf-16le' | 'windows-1252'): string {
  // The type of decode excludes a view of a SharedArrayBuffer, which a copy never is.
  return new TextDecoder(encoding).decode(new Uint8Array(bytes));
}

/** Excel saves "Unicode Text" as UTF-16 with a BOM, and plain "CSV" in the system's code page. */
export function decodeText(bytes: Uint8Array): string {
  if (hasSignature(bytes, 'utf16le')) return decodeBytes(bytes, 'utf-16le');
  const text = strFromU8(bytes);
  const isUtf8 = hasSignature(bytes, 'utf8') || !text.includes(REPLACEMENT_CHARACTER);
  return isUtf8 ? text : decodeBytes(bytes, 'windows-1252');
}

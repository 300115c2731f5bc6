import { CryptoDigestAlgorithm, digest, digestStringAsync } from 'expo-crypto';

/** Returns the same hex digest as RxDB's default, which needs the crypto.subtle that Hermes lacks. */
export async function computeSha256(input: string | ArrayBuffer | Blob): Promise<string> {
  if (typeof input === 'string') return digestStringAsync(CryptoDigestAlgorithm.SHA256, input);

  // React Native's Blob has no arrayBuffer method.
  const buffer = input instanceof ArrayBuffer ? input : await new Response(input).arrayBuffer();
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(buffer));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

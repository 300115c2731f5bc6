import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGoogleVerifier } from './google-verifier.ts';

const keyPair = await generateKeyPair('RS256');
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '1234',
  exp: Math.floor(Date.now() / 1000) + 3600,
  email: 'alice@example.com',
  email_verified: true,
  name: 'Alice',
};

async function createVerifier({
  keySetStatus = 200,
  clientIds = ['web-client', 'ios-client'],
} = {}) {
  const body = JSON.stringify({ keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'key' }] });
  const server = createServer((_request, response) => response.writeHead(keySetStatus).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return createGoogleVerifier(
    clientIds,
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
}

function signToken(claims: JWTPayload = {}, privateKey = keyPair.privateKey): Promise<string> {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key' })
    .sign(privateKey);
}

describe('createGoogleVerifier', () => {
  it.each([{}, { iss: 'accounts.google.com' }, { aud: 'ios-client' }])(
    'accepts a token with %j',
    async (claims) => {
      const verifyIdToken = await createVerifier();

      expect(await verifyIdToken(await signToken(claims))).toEqual({
        provider: 'google',
        subject: '1234',
        email: 'alice@example.com',
        isEmailVerified: true,
        displayName: 'Alice',
      });
    },
  );

  it.each([
    ['a wrong issuer', () => signToken({ iss: 'https://example.com' })],
    ['a wrong audience', () => signToken({ aud: 'other-client' })],
    ['no audience', () => signToken({ aud: undefined })],
    ['a past expiry', () => signToken({ exp: VALID_CLAIMS.exp - 3601 })],
    ['no expiry', () => signToken({ exp: undefined })],
    ['no subject', () => signToken({ sub: undefined })],
    ['a wrong signature', async () => signToken({}, (await generateKeyPair('RS256')).privateKey)],
    ['no signature', async () => new UnsecuredJWT(VALID_CLAIMS).encode()],
  ])('refuses a token with %s', async (_name, createToken) => {
    const verifyIdToken = await createVerifier();

    expect(await verifyIdToken(await createToken())).toBeUndefined();
  });

  it('refuses every audience if clientIds is empty', async () => {
    const verifyIdToken = await createVerifier({ clientIds: [] });

    expect(await verifyIdToken(await signToken())).toBeUndefined();
  });

  it('reports an unverified address', async () => {
    const verifyIdToken = await createVerifier();

    expect(await verifyIdToken(await signToken({ email_verified: false }))).toMatchObject({
      isEmailVerified: false,
    });
  });

  it('rejects if the key set is unavailable', async () => {
    const verifyIdToken = await createVerifier({ keySetStatus: 500 });

    await expect(verifyIdToken(await signToken())).rejects.toThrow('JSON Web Key Set');
  });
});

import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import {
  CODE_LIFETIME_MINUTES,
  deleteExpiredCodes,
  MAX_ATTEMPTS_PER_CODE,
  MAX_CODES_PER_DAY,
} from '../../server/src/accounts/deletion-codes.ts';
import type { TestServer } from '../support/test-server.ts';
import { pullWells, requestDeletion } from './support/account-requests.ts';
import { startServer } from './support/start-server.ts';

const EMAIL = 'alice@example.com';

async function submitEmail({ app }: TestServer, email: string): Promise<Response> {
  return app.request('/account/delete', { method: 'POST', body: new URLSearchParams({ email }) });
}

async function submitCode({ app }: TestServer, email: string, code: string): Promise<Response> {
  return app.request('/account/delete/confirm', {
    method: 'POST',
    body: new URLSearchParams({ email, code }),
  });
}

async function startDeletion() {
  const server = await startServer();
  const account = await server.signIn('alice');
  await submitEmail(server, ' Alice@Example.com ');
  const [mail] = await server.deliverMail();
  return { server, account, code: mail!.text.match(/\d{8}/)![0] };
}

describe('the deletion page', () => {
  it('deletes the account with the emailed code', async () => {
    const { server, account, code } = await startDeletion();

    const response = await submitCode(server, EMAIL, code);

    expect(await response.text()).toContain('Your account is deleted');
    expect((await pullWells(server, account)).status).toBe(410);
  });

  it.each([
    [MAX_ATTEMPTS_PER_CODE - 1, 200],
    [MAX_ATTEMPTS_PER_CODE, 400],
  ])(
    'answers the correct code after %i wrong ones with %i',
    async (attemptCount, expectedStatus) => {
      const { server, code } = await startDeletion();

      await Promise.all(Array.from({ length: attemptCount }, () => submitCode(server, EMAIL, '1')));

      expect((await submitCode(server, EMAIL, code)).status).toBe(expectedStatus);
    },
  );

  it('refuses an expired code', async () => {
    const { server, code } = await startDeletion();

    server.setCurrentTime(Date.now() + CODE_LIFETIME_MINUTES * 60_000);

    expect((await submitCode(server, EMAIL, code)).status).toBe(400);
  });

  it("refuses another account's code", async () => {
    const { server, code } = await startDeletion();
    const { user } = await server.signIn('bob');
    await submitEmail(server, user.email);

    expect((await submitCode(server, user.email, code)).status).toBe(400);
  });

  it.each([
    [millisecondsInDay / 2, MAX_CODES_PER_DAY],
    [millisecondsInDay, MAX_CODES_PER_DAY + 1],
  ])('%i ms after the daily limit, has sent %i codes', async (delayMs, expectedCount) => {
    const server = await startServer();
    await server.signIn('alice');
    for (let index = 0; index < MAX_CODES_PER_DAY; index++) await submitEmail(server, EMAIL);
    await server.deliverMail();
    server.setCurrentTime(Date.now() + delayMs);
    await deleteExpiredCodes(server.services);

    await submitEmail(server, EMAIL);

    expect(await server.deliverMail()).toHaveLength(expectedCount);
  });

  it.each([
    ['an address', (server: TestServer) => submitEmail(server, EMAIL)],
    ['a wrong code', (server: TestServer) => submitCode(server, EMAIL, '1')],
  ])('answers %s identically with and without an account', async (_name, submitForm) => {
    const withAccount = await submitForm((await startDeletion()).server);
    const withoutAccount = await submitForm(await startServer());

    expect(withoutAccount.status).toBe(withAccount.status);
    expect(await withoutAccount.text()).toBe(await withAccount.text());
  });

  it('escapes the submitted address', async () => {
    const server = await startServer();
    const email = '"><script>';

    const responses = [await submitEmail(server, email), await submitCode(server, email, '1')];

    for (const response of responses) {
      const page = await response.text();
      expect(page).toContain('&quot;&gt;&lt;script&gt;');
      expect(page).not.toContain('<script>');
    }
  });

  it.each([
    [undefined, '/account/delete'],
    ['https://example.com', '/account/delete'],
    ['https://example.com/api/', '/api/account/delete'],
  ])('with publicUrl %s, links and posts below %s', async (publicUrl, expectedPath) => {
    const server = await startServer({ publicUrl });

    const emailPage = await (await server.app.request('/account/delete')).text();
    const codePage = await (await submitEmail(server, EMAIL)).text();

    expect(emailPage).toContain(`action="${expectedPath}"`);
    expect(codePage).toContain(`action="${expectedPath}/confirm"`);
    expect(codePage).toContain(`href="${expectedPath}"`);
  });

  it('explains a throttled request', async () => {
    const server = await startServer({ rateLimits: { all: 10, auth: 10, deletionPage: 1 } });
    await submitEmail(server, EMAIL);

    const response = await submitCode(server, EMAIL, '1');

    expect(response.status).toBe(429);
    expect(await response.text()).toContain('Too many tries');
  });
});

describe('an unverified address', () => {
  const profile = { email: EMAIL, isEmailVerified: false, displayName: 'Alice' };
  const verifyIdToken = async (subject: string) => ({
    ...profile,
    provider: 'google' as const,
    subject,
  });

  it('gets no code', async () => {
    const server = await startServer({ verifyIdToken });
    await server.signIn('alice');

    await submitEmail(server, EMAIL);

    expect(await server.deliverMail()).toEqual([]);
  });

  it('gets no confirmation', async () => {
    const server = await startServer({ verifyIdToken });

    await requestDeletion(server, await server.signIn('alice'));

    expect(await server.deliverMail()).toEqual([]);
  });
});

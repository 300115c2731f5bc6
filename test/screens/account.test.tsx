import { screen } from '@testing-library/react-native';
import {
  createAccountOptions,
  sendFromOtherDevice,
  setServerTime,
} from '../support/account-options.ts';
import { buildWell, buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';

const OWNER = 'dev-owner';

async function renderWithWell(subject, options = {}) {
  return renderApp({
    ...(await createAccountOptions(subject)),
    seed: (database) => database.wells.insert(buildWellContent({ name: 'Orchard' })),
    ...options,
  });
}

function pushWellFromOtherDevice(well) {
  return sendFromOtherDevice(OWNER, '/sync/push', {
    method: 'POST',
    json: { collection: 'wells', records: [well] },
  });
}

async function signIn() {
  await selectTab('Settings');
  await pressButton('Continue with Google');
  await screen.findByText('Synced');
}

async function signOut() {
  await selectTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out now');
  await screen.findByText('No wells yet');
}

describe('signing in', () => {
  it('leads from Welcome to Wells', async () => {
    await renderApp({ ...(await createAccountOptions()), isDisclaimerAccepted: false });

    await pressButton('Continue with Google');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it.each([
    [{ signInSubject: null }, 'Sign-in was cancelled.'],
    [{ isOffline: true }, 'Could not sign in'],
  ])('with %j says "%s" and still admits a guest', async (controls, expectedText) => {
    await renderApp({ ...(await createAccountOptions()), isDisclaimerAccepted: false, controls });

    await pressButton('Continue with Google');
    await screen.findByText(expectedText);
    await pressButton('Use without account');

    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  });

  it('is not offered by a build without a server', async () => {
    await renderApp({ isDisclaimerAccepted: false });

    await screen.findByText('Use without account');

    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('keeps the guest’s wells', async () => {
    await renderWithWell(undefined);

    await signIn();

    expect(await screen.findByText('Orchard')).toBeOnTheScreen();
  });
});

describe('signing out with unsynced changes', () => {
  const OFFLINE = { controls: { isOffline: true } };

  it('warns about them', async () => {
    await renderWithWell(OWNER, { ...OFFLINE, initialUrl: '/settings' });

    await pressButton('Sign out');

    expect(await screen.findByText(/changes? not synced$/)).toBeOnTheScreen();
  });

  it.each([
    [OWNER, 'Orchard'],
    ['dev-engineer', 'No wells yet'],
  ])('then shows the next user, %s, "%s"', async (signInSubject, expectedText) => {
    const app = await renderWithWell(OWNER, OFFLINE);
    await signOut();

    await app.controls.setState({ isOffline: false, signInSubject });
    await signIn();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('syncs when the app returns to the foreground', async () => {
  const app = await renderWithWell(OWNER);
  await screen.findByText('Synced');
  await pushWellFromOtherDevice(buildWell({ name: 'Barn' }));

  await app.setAppState('active');

  expect(await screen.findByText('Barn')).toBeOnTheScreen();
});

it('keeps the wells when the sign-in expires', async () => {
  const app = await renderWithWell(OWNER);
  await screen.findByText('Synced');
  setServerTime('2036-01-01T00:00:00Z');

  await app.setAppState('active');

  expect(await screen.findByText('Sign-in expired')).toBeOnTheScreen();
  expect(screen.getByText('Orchard')).toBeOnTheScreen();
});

it('offers to keep an unsynced measurement of a well that was deleted elsewhere', async () => {
  const app = await renderWithWell(OWNER);
  await screen.findByText('Synced');
  await app.controls.setState({ isOffline: true });
  await pressButton(/^Orchard/);
  await pressButton('Add');
  await pressButton('Water level');
  await fillFields({ 'Depth to water': '12.34' });
  await pressButton('Save measurement');
  await pressButton('Back');
  await pushWellFromOtherDevice({
    ...app.seeded,
    deleted: true,
    updatedAt: '2026-06-15T12:01:00.000Z',
  });

  await app.controls.setState({ isOffline: false });
  await screen.findByText('“Orchard” was deleted on another device');
  await pressButton('Keep well');

  expect(await screen.findByText('12.34 m to water')).toBeOnTheScreen();
});

describe('deleting data', () => {
  async function deleteData() {
    await selectTab('Settings');
    await pressButton(/^Delete my/);
    await pressButton('Delete everything');
  }

  async function expectFreshStart() {
    await screen.findByText('Know your well');
    await pressButton('Use without account');
    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  }

  it('keeps the sheet open while the deletion request is pending', async () => {
    const { server } = await createAccountOptions();
    const sendRequest = (url, init) =>
      init.method === 'DELETE' ? new Promise(() => undefined) : server.sendRequest(url, init);
    await renderWithWell(OWNER, { server: { ...server, sendRequest } });
    await deleteData();

    await pressButton('Keep my data');

    expect(screen.getByText(/cannot be stopped/)).toBeOnTheScreen();
  });

  it.each([
    ['a guest', undefined],
    ['an account', OWNER],
  ])('erases the data of %s', async (_description, subject) => {
    await renderWithWell(subject);

    await deleteData();

    await expectFreshStart();
  });

  it('erases the data of an account that another device deleted', async () => {
    const app = await renderWithWell(OWNER);
    await screen.findByText('Synced');
    await sendFromOtherDevice(OWNER, '/account', { method: 'DELETE' });

    await app.setAppState('active');

    await expectFreshStart();
  });

  it('keeps an account’s data while the server is unreachable', async () => {
    await renderWithWell(OWNER, { controls: { isOffline: true } });

    await deleteData();
    await screen.findByText('Could not delete');
    await pressButton('Keep my data');
    await selectTab('Wells');

    expect(await screen.findByText('Orchard')).toBeOnTheScreen();
  });
});

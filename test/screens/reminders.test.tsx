import { act, screen, waitFor } from '@testing-library/react-native';
import { createDevControls } from '../../dev/fakes/dev-controls.ts';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications.ts';
import { createAccountOptions } from '../support/account-options.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, selectTab } from '../support/screen-actions.ts';

type RenderOptions = Parameters<typeof renderWell>[0];

async function openReminderSheet(options?: RenderOptions) {
  const app = await renderWell({
    well: { name: 'Orchard' },
    measurements: [{ takenAt: '2026-06-03T09:00:00Z' }],
    ...options,
  });
  await pressButton('Remind me to measure');
  return Object.assign(app, { getNextNotification: () => app.notifications.getSchedule()[0] });
}

async function renderWithReminder(options?: RenderOptions) {
  const app = await openReminderSheet(options);
  await selectOption('Monthly');
  await waitFor(() => expect(app.getNextNotification()).toBeDefined());
  await pressButton('Done');
  return app;
}

async function openSettings() {
  await pressButton('Back');
  await selectTab('Settings');
}

describe('choosing a reminder', () => {
  it('requests no permission while it is off', async () => {
    const app = await openReminderSheet();

    await screen.findByText('No reminder is set.');

    expect(app.controls.getState().notificationPermission).toBe('undetermined');
  });

  it.each([
    ['Monthly', 'Next on 3 Jul 2026.', '2026-07-03T10:00:00Z'],
    ['Quarterly', 'Next on 3 Sep 2026.', '2026-09-03T10:00:00Z'],
  ])('%s schedules the date that it shows', async (label, expectedText, expectedTime) => {
    const app = await openReminderSheet();

    await selectOption(label);

    await screen.findByText(expectedText);
    await waitFor(() =>
      expect(app.getNextNotification()?.deliveryTime).toEqual(new Date(expectedTime)),
    );
  });

  it('counts from the creation of a well without measurements', async () => {
    const app = await renderWithReminder({
      well: { createdAt: '2026-06-10T08:00:00Z' },
      measurements: [],
    });

    expect(app.getNextNotification()?.deliveryTime).toEqual(new Date('2026-07-10T10:00:00Z'));
  });

  it('shows a failed write', async () => {
    const app = await openReminderSheet();
    await app.controls.setState({ isWriteFailing: true });

    await selectOption('Monthly');

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  });
});

describe('without the permission', () => {
  it('starts the reminder after a second request is granted', async () => {
    const app = await openReminderSheet({ controls: { notificationAnswer: 'denied' } });
    await selectOption('Monthly');
    await screen.findByText('Notifications are off');
    await app.controls.setState({ notificationAnswer: 'granted' });

    await pressButton('Allow notifications');

    await waitFor(() => expect(app.getNextNotification()).toBeDefined());
  });

  it('starts the reminder after a grant in the system settings', async () => {
    const app = await openReminderSheet({ controls: { notificationAnswer: 'blocked' } });
    await selectOption('Monthly');
    await pressButton('Open phone settings');

    await app.controls.setState({ notificationPermission: 'granted' });
    await app.setAppState('active');

    await waitFor(() => expect(app.getNextNotification()).toBeDefined());
  });
});

describe('the schedule', () => {
  it('restarts at a new measurement', async () => {
    const app = await renderWithReminder();
    const content = buildMeasurementContent({
      wellId: app.seeded,
      takenAt: '2026-06-14T09:00:00Z',
    });

    await act(() => app.database.measurements.insert(content));

    await waitFor(() =>
      expect(app.getNextNotification()?.deliveryTime).toEqual(new Date('2026-07-14T10:00:00Z')),
    );
  });

  it('follows a rename', async () => {
    const app = await renderWithReminder();

    await act(() => app.database.wells.update(app.seeded, { name: 'Barn' }));

    await waitFor(() => expect(app.getNextNotification()?.title).toBe('Time to measure Barn'));
  });

  it('ends when the reminder is turned off', async () => {
    const app = await renderWithReminder();

    await pressButton('Remind me to measure');
    await selectOption('Off');

    await waitFor(() => expect(app.notifications.getSchedule()).toEqual([]));
  });

  it('ends when the well is deleted', async () => {
    const app = await renderWithReminder();

    await act(() => app.database.wells.markDeleted(app.seeded));

    await waitFor(() => expect(app.notifications.getSchedule()).toEqual([]));
  });

  it('ends at sign-out', async () => {
    const app = await renderWithReminder(await createAccountOptions('dev-owner'));
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out now');

    await waitFor(() => expect(app.notifications.getSchedule()).toEqual([]));
  });

  it('ends when the data is erased', async () => {
    const app = await renderWithReminder();
    await openSettings();

    await pressButton(/^Delete my/);
    await pressButton('Delete everything');

    await waitFor(() => expect(app.notifications.getSchedule()).toEqual([]));
  });
});

describe('pressing a notification', () => {
  it('opens its well', async () => {
    const app = await renderWithReminder();
    await openSettings();

    await act(async () => app.notifications.pressNotification(app.getNextNotification()!));

    await waitFor(() => expect(app.getPathname()).toBe(`/wells/${app.seeded}`));
  });

  it('opens its well when the press launches the app', async () => {
    const notifications = createFakeNotifications(createDevControls());

    const app = await renderApp({
      services: { notifications },
      seed: async (database) => {
        const { id } = await database.wells.insert(buildWellContent());
        notifications.addPressListener = (onPress) => {
          onPress(id);
          return () => undefined;
        };
        return id;
      },
    });

    await waitFor(() => expect(app.getPathname()).toBe(`/wells/${app.seeded}`));
  });

  it('opens its well while another well is open', async () => {
    const app = await renderWell();
    const { id: wellId } = await act(() => app.database.wells.insert(buildWellContent()));

    await act(async () => app.notifications.pressNotification({ wellId }));

    await waitFor(() => expect(app.getPathname()).toBe(`/wells/${wellId}`));
  });

  it('keeps the input of an open form', async () => {
    const app = await renderWell({ path: '/measurements/new' });
    await fillFields({ 'Depth to water': '12.5' });

    await act(async () => app.notifications.pressNotification({ wellId: app.seeded }));
    await pressButton('Back');

    expect(await screen.findByDisplayValue('12.5')).toBeOnTheScreen();
  });

  it('opens Wells when it is about several wells', async () => {
    const app = await renderApp({ initialUrl: '/settings' });

    await act(async () => app.notifications.pressNotification({}));

    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { createMemoryPhotoFileStore } from '../support/memory-photo-file-store.ts';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';

const TILE_LABEL = /^Photo from/;
const LIBRARY_IMAGES = [
  { uri: 'file:///cache/older.jpg', takenAt: '2026-03-01T09:00:00Z' },
  { uri: 'file:///cache/newer.jpg', takenAt: '2026-05-17T14:03:00Z' },
];
const LIBRARY_OPTIONS = { photoPicker: { pickImages: async () => LIBRARY_IMAGES } };

type RenderOptions = Parameters<typeof renderWell>[0];

async function renderPhotosTab(options?: RenderOptions) {
  const app = await renderWell(options);
  await selectTab('Photos');
  await screen.findByText('No photos yet');
  return Object.assign(app, {
    getStoredPhotos: () => firstValueFrom(app.database.photos.observeByWell(app.seeded)),
  });
}

async function renderViewer(options?: RenderOptions) {
  const app = await renderPhotosTab({ ...LIBRARY_OPTIONS, ...options });
  await pressButton('From library');
  await pressButton('Photo from 17 May 2026');
  await screen.findByText('14:03 · 1 of 2');
  return app;
}

async function renderFailedSave() {
  const app = await renderPhotosTab();
  await app.controls.setState({ isWriteFailing: true });
  await pressButton('Take photo');
  await screen.findByText('Could not save 1 photo');
  await app.controls.setState({ isWriteFailing: false });
  return app;
}

describe('adding photos', () => {
  it('adds a camera photo with the current date while offline', async () => {
    await renderPhotosTab({ controls: { isOffline: true } });

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Photo from 15 Jun 2026')).toBeOnTheScreen();
  });

  it('adds each library photo with its own date', async () => {
    await renderPhotosTab(LIBRARY_OPTIONS);

    await pressButton('From library');

    expect(await screen.findByText('17 May 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();
  });

  it('stores nothing when the picker is cancelled', async () => {
    const app = await renderPhotosTab({ photoPicker: { pickImages: async () => [] } });

    await pressButton('Take photo');

    expect(await app.getStoredPhotos()).toEqual([]);
  });

  it('shows the number of pending photos', async () => {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    const photoFiles = createMemoryPhotoFileStore({ importImage: () => promise });
    await renderPhotosTab({ ...LIBRARY_OPTIONS, services: { photoFiles } });

    await pressButton('From library');

    expect(await screen.findByText('Saving 2 photos…')).toBeOnTheScreen();
    await act(async () => resolve(undefined));
    await screen.findByText('17 May 2026');
  });

  it('reports a picker failure', async () => {
    await renderPhotosTab({
      photoPicker: { pickImages: () => Promise.reject(new Error('No camera activity')) },
    });

    await pressButton('Take photo');

    expect(await screen.findByText('Could not take a photo')).toBeOnTheScreen();
  });

  it('imports the pending result of a destroyed activity', async () => {
    const recoverSelection = jest.fn().mockResolvedValue(undefined);
    await renderApp({
      photoPicker: { recoverSelection },
      seed: async (database) => {
        const { id } = await database.wells.insert(buildWellContent());
        recoverSelection.mockResolvedValueOnce({ wellId: id, images: LIBRARY_IMAGES });
        return id;
      },
      initialUrl: (wellId) => `/wells/${wellId}`,
    });

    await selectTab('Photos');

    expect(await screen.findByText('17 May 2026')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  it('can be retried after leaving the tab', async () => {
    await renderFailedSave();
    await selectTab('Log');
    await selectTab('Photos');

    await pressButton('Try again');

    expect(await screen.findByLabelText(TILE_LABEL)).toBeOnTheScreen();
  });

  it('can be discarded after a confirmation', async () => {
    await renderFailedSave();

    await pressButton('Discard');
    await pressButton('Discard unsaved photos');

    expect(screen.queryByText('Could not save 1 photo')).toBeNull();
  });
});

describe('camera permission', () => {
  it.each(['denied', 'blocked'] as const)(
    'hides only the camera button when %s',
    async (cameraAnswer) => {
      await renderPhotosTab({ controls: { cameraAnswer } });

      await pressButton('Take photo');

      expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
      expect(screen.queryByText('Take photo')).toBeNull();
      expect(screen.getByText('From library')).toBeOnTheScreen();
    },
  );

  it('requests a denied permission again', async () => {
    await renderPhotosTab({ controls: { cameraPermission: 'denied' } });

    await pressButton('Allow camera');

    expect(await screen.findByLabelText(TILE_LABEL)).toBeOnTheScreen();
  });

  it('opens the system settings for a blocked permission', async () => {
    const app = await renderPhotosTab({ controls: { cameraPermission: 'blocked' } });

    await pressButton('Open phone settings');

    expect(app.sideEffects.settingsOpenCount).toBe(1);
  });
});

describe('viewer', () => {
  it('deletes the photo that was paged to', async () => {
    const app = await renderViewer();
    await pressButton('Next photo');

    await pressButton('Delete');

    await screen.findByText('Photo deleted');
    expect(await app.getStoredPhotos()).toMatchObject([{ takenAt: '2026-05-17T14:03:00Z' }]);
  });

  it('restores a deleted photo on undo', async () => {
    await renderViewer();
    await pressButton('Delete');

    await pressButton('Undo');

    await waitFor(() => expect(screen.getAllByLabelText(TILE_LABEL)).toHaveLength(2));
  });

  it('reports a failed deletion', async () => {
    const app = await renderViewer();
    await app.controls.setState({ isWriteFailing: true });

    await pressButton('Delete');

    expect(await screen.findByText('Could not delete')).toBeOnTheScreen();
  });

  it('explains a missing file', async () => {
    const photoFiles = createMemoryPhotoFileStore({ findUri: async () => undefined });

    await renderViewer({ services: { photoFiles } });

    expect(await screen.findByText(/not on this phone/)).toBeOnTheScreen();
  });

  it('shows not found for an unknown photo id', async () => {
    await renderWell({ path: '/photos/unknown' });

    expect(await screen.findByText('Photo not found')).toBeOnTheScreen();
  });
});

describe('caption', () => {
  async function renderCaptionForm(caption: string) {
    const app = await renderViewer();
    await pressButton('Add caption');
    await fillFields({ Caption: caption });
    return app;
  }

  it('appears in the viewer after a save', async () => {
    await renderCaptionForm('Pump label');

    await pressButton('Save caption');

    await screen.findByText('Edit caption');
    expect(screen.getByText('Pump label')).toBeOnTheScreen();
  });

  it('is limited to 200 characters', async () => {
    await renderCaptionForm('x'.repeat(201));

    await pressButton('Save caption');

    expect(await screen.findByText(/at most 200 characters/)).toBeOnTheScreen();
  });

  it('stays in the field after a failed save', async () => {
    const app = await renderCaptionForm('Pump label');
    await app.controls.setState({ isWriteFailing: true });

    await pressButton('Save caption');

    await screen.findByText('Could not save');
    expect(screen.getByDisplayValue('Pump label')).toBeOnTheScreen();
  });

  it('is not discarded without a confirmation', async () => {
    await renderCaptionForm('Pump label');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

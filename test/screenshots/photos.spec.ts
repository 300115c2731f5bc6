import { setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectTab,
  waitForText,
} from '../browser/support/page-actions.ts';
import { getPhotoTiles, openPhotosTab, takePhotos } from '../browser/support/photo-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

test.beforeEach(({ page }) => openPhotosTab(page));

test('empty and denied', async ({ page }) => {
  await waitForText(page, 'No photos yet');
  await captureScreen(page, 'photos-empty');
  await setControls(page, { cameraAnswer: 'blocked' });
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Camera access is off');
  await captureScreen(page, 'photos-denied');
});

test('caption, viewer and grid', async ({ page }) => {
  await takePhotos(page, 3);
  await getPhotoTiles(page).nth(1).click();
  await pressButton(page, 'Add caption');
  await fillFields(page, { Caption: 'After the spring service, with the new seal fitted' });
  await captureScreen(page, 'photos-caption');
  await pressButton(page, 'Save caption');
  await waitForText(page, 'Edit caption');
  await captureScreen(page, 'photos-viewer');
  await pressButton(page, 'Close');
  await captureScreen(page, 'photos-grid');
});

test('failed save', async ({ page }) => {
  await takePhotos(page, 2);
  await setControls(page, { isWriteFailing: true });
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Could not save 1 photo');
  await captureScreen(page, 'photos-failed');
});

test('missing file', async ({ page }) => {
  await takePhotos(page, 1);
  await page.evaluate(async () => {
    for (const cacheName of await caches.keys()) await caches.delete(cacheName);
  });
  await page.reload();
  await selectTab(page, 'Photos');
  await waitForText(page, 'Photo missing');
  await captureScreen(page, 'photos-missing');
  await getPhotoTiles(page).click();
  await waitForText(page, 'not on this phone');
  await captureScreen(page, 'photos-viewer-missing');
});

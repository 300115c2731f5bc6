import { expect, type Page } from '@playwright/test';
import { insertWell, loadUrl, openApp } from './dev-app.ts';
import { pressButton, selectTab } from './page-actions.ts';

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo from/ });
}

/** Opens the Photos tab of a new well. */
export async function openPhotosTab(page: Page) {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page)}`);
  await selectTab(page, 'Photos');
}

/** Fills an empty grid with photoCount photos from the camera stand-in. */
export async function takePhotos(page: Page, photoCount: number) {
  for (let count = 1; count <= photoCount; count++) {
    await pressButton(page, 'Take photo');
    await expect(getPhotoTiles(page)).toHaveCount(count);
  }
}

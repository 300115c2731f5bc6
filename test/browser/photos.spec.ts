import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { pressButton, selectTab, waitForText } from './support/page-actions.ts';
import { getPhotoTiles, openPhotosTab, takePhotos } from './support/photo-actions.ts';

const GESTURE_STEP_COUNT = 10;
const LARGE_IMAGE_FILE = {
  name: 'large.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="4096" height="3072"/>'),
};

/** Moves one touch point per path horizontally across the middle of the screen. */
async function performGesture(page: Page, paths: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ startX, endX }, id) => ({
        id,
        x: startX + ((endX - startX) * step) / GESTURE_STEP_COUNT,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });
test.beforeEach(({ page }) => openPhotosTab(page));

test('keeps downscaled library photos across a reload', async ({ page }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From library');
  await (await fileChooser).setFiles([LARGE_IMAGE_FILE, LARGE_IMAGE_FILE]);
  await expect(getPhotoTiles(page)).toHaveCount(2);

  await page.reload();
  await selectTab(page, 'Photos');

  await expect(getPhotoTiles(page).locator('img').nth(1)).toHaveJSProperty('naturalWidth', 2048);
});

test('shows the next photo after a swipe', async ({ page }) => {
  await takePhotos(page, 2);
  // FlashList recycles cells, so only a newly mounted grid has its tiles in document order.
  await page.reload();
  await selectTab(page, 'Photos');
  await getPhotoTiles(page).first().click();
  await waitForText(page, '1 of 2');
  await page.locator('img:visible').first().waitFor();

  await performGesture(page, [{ startX: 350, endX: 30 }]);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('enlarges the photo on a pinch', async ({ page }) => {
  await takePhotos(page, 1);
  await getPhotoTiles(page).click();
  await waitForText(page, '1 of 1');
  const getImageWidth = async () => (await page.locator('img:visible').boundingBox())?.width;
  await expect.poll(getImageWidth).toBe(390);

  await performGesture(page, [
    { startX: 160, endX: 40 },
    { startX: 230, endX: 350 },
  ]);

  await expect.poll(getImageWidth).toBeGreaterThan(600);
});

import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildWellContent } from '../support/factories.ts';
import { openApp, setControls } from './support/dev-app.ts';
import { expect, test } from './support/fixtures.ts';
import {
  fillFields,
  getVisibleText,
  pressButton,
  selectOption,
  selectTab,
} from './support/page-actions.ts';
import { routeToServer } from './support/route-to-server.ts';
import { addMeasurement } from './support/well-actions.ts';

const WELLS = Array.from({ length: 150 }, (_, index) =>
  buildWellContent({ name: `Borehole ${101 + index}`, clientLabel: `Farm ${(index % 30) + 1}` }),
);

const VISITS = [
  { wellName: 'Borehole 107', levelText: '11.25' },
  { wellName: 'Borehole 133', levelText: '14.80' },
  { wellName: 'Borehole 168', levelText: '9.05' },
  { wellName: 'Borehole 192', levelText: '21.40' },
  { wellName: 'Borehole 221', levelText: '17.65' },
  { wellName: 'Borehole 250', levelText: '30.10' },
] as const;

function getSyncBadge(page: Page, label: string) {
  return page.getByRole('button', { name: `Sync status: ${label}` });
}

async function signInAfterInstall(page: Page) {
  await openApp(page, { isDisclaimerAccepted: false });
  await pressButton(page, 'Continue with Google');
  await getSyncBadge(page, 'Synced').waitFor();
}

async function openWell(page: Page, wellName: string) {
  await fillFields(page, { 'Search wells or clients': wellName });
  await pressButton(page, new RegExp(`^${wellName},`));
}

async function recordVisit(page: Page, { wellName, levelText }: (typeof VISITS)[number]) {
  await openWell(page, wellName);
  await addMeasurement(page, 'Water level', { 'Depth to water': levelText });
  await pressButton(page, 'Back');
}

async function sortByLastMeasured(page: Page) {
  await pressButton(page, 'Sort wells');
  await selectOption(page, 'Last measured');
}

function readDeviceSettings(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => window.dev!.database.deviceSettings.observe().subscribe(resolve)),
  );
}

async function shareTextReport(page: Page, wellName: string): Promise<string> {
  await openWell(page, wellName);
  await pressButton(page, 'Report');
  await selectOption(page, 'Plain text');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share text'),
  ]);
  await page.goBack();
  await pressButton(page, 'Back');
  return readFile(await download.path(), 'utf8');
}

test.describe('an engineer with 150 wells', () => {
  test.slow();

  test.beforeEach(async ({ page }) => {
    await signInAfterInstall(page);
    await Promise.all([
      getSyncBadge(page, '150 pending').or(getSyncBadge(page, 'Syncing')).waitFor(),
      page.evaluate((wells) => window.dev!.database.wells.insertMany(wells), WELLS),
    ]);
    await getSyncBadge(page, 'Synced').waitFor();
  });

  test('records six visits offline, syncs and sends the reports from a second device', async ({
    page,
    browser,
    server,
  }) => {
    await setControls(page, { isOffline: true });
    for (const visit of VISITS) await recordVisit(page, visit);
    await selectTab(page, 'Settings');
    await expect(getVisibleText(page, /^6 changes saved only on this phone/)).toBeVisible();

    await setControls(page, { isOffline: false });
    await selectTab(page, 'Wells');
    await expect(getSyncBadge(page, 'Synced')).toBeVisible();

    const secondContext = await browser.newContext();
    await secondContext.clock.setSystemTime(await page.evaluate(() => Date.now()));
    await routeToServer(secondContext, server);
    const secondPage = await secondContext.newPage();
    await signInAfterInstall(secondPage);
    for (const { wellName, levelText } of VISITS) {
      const reportText = await shareTextReport(secondPage, wellName);
      expect(reportText).toContain(wellName);
      expect(reportText).toContain(levelText);
    }
    await secondContext.close();
  });

  test('keeps the sort order after a restart', async ({ page }) => {
    await recordVisit(page, VISITS[0]);
    // takenAt has whole seconds, and equal times sort by name.
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 1000);
    await recordVisit(page, VISITS[5]);
    await sortByLastMeasured(page);
    // A reload aborts a pending IndexedDB write.
    await expect.poll(() => readDeviceSettings(page)).toEqual({ wellOrder: 'lastMeasured' });

    await page.reload();

    await expect(page.getByRole('button', { name: /^Borehole/ }).first()).toContainText(
      VISITS[5].wellName,
    );
  });

  test('returns to the top of the list after changing the sort order', async ({ page }) => {
    await recordVisit(page, VISITS[5]);
    await fillFields(page, { 'Search wells or clients': '' });
    const visitedCard = page.getByRole('button', { name: VISITS[5].wellName });
    const secondCard = page.getByRole('button', { name: 'Borehole 102' });
    await secondCard.hover();
    await page.mouse.wheel(0, 4000);
    await expect(secondCard).not.toBeInViewport();

    await sortByLastMeasured(page);

    await expect(visitedCard).toBeInViewport();
  });
});

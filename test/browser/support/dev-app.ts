import type { Page } from '@playwright/test';
import type { Measurement, RecordContent, Well } from '@well/domain/records';
import type { DevState } from '../../../dev/fakes/dev-controls.ts';
import { buildMeasurementContent, buildWellContent } from '../../support/factories.ts';
import { pressButton } from './page-actions.ts';

type OpenAppOptions = {
  isDisclaimerAccepted?: boolean;
  hasSampleWells?: boolean;
  /** A function receives the ids of the sample wells by name. */
  url?: string | ((wellIds: Record<string, string>) => string);
  controls?: Partial<DevState>;
};

/** Loads url and waits for the database. Records persist, and the controls are reset. */
export async function loadUrl(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.waitForFunction(() => window.dev !== undefined);
}

export async function setControls(page: Page, changes: Partial<DevState>): Promise<void> {
  await page.evaluate((state) => window.dev!.controls.setState(state), changes);
}

export async function interruptAudio(page: Page): Promise<void> {
  await page.evaluate(() => window.dev!.controls.interruptAudio());
}

/** Inserts a well and its measurements into the open app, and returns the well's id. */
export function insertWell(
  page: Page,
  well: Partial<RecordContent<Well>> = {},
  measurements: Partial<RecordContent<Measurement>>[] = [],
): Promise<string> {
  const records = {
    wellContent: buildWellContent(well),
    measurementContents: measurements.map((overrides) => buildMeasurementContent(overrides)),
  };
  return page.evaluate(async ({ wellContent, measurementContents }) => {
    const { database } = window.dev!;
    const { id: wellId } = await database.wells.insert(wellContent);
    await database.measurements.insertMany(
      measurementContents.map((content) => ({ ...content, wellId })),
    );
    return wellId;
  }, records);
}

export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { isDisclaimerAccepted = true, hasSampleWells = false, url = '/', controls = {} } = options;
  await loadUrl(page, '/');
  if (isDisclaimerAccepted) {
    await page.evaluate(() =>
      window.dev!.database.settings.update({ disclaimerAcceptedAt: new Date().toISOString() }),
    );
  }
  const wellIds = hasSampleWells ? await page.evaluate(() => window.dev!.loadSampleWells()) : {};
  await loadUrl(page, typeof url === 'string' ? url : url(wellIds));
  await setControls(page, controls);
}

/** Signs in through Settings, and waits for the first sync. */
export async function signIn(page: Page): Promise<void> {
  await loadUrl(page, '/settings');
  await pressButton(page, 'Continue with Google');
  await page.getByText('Synced', { exact: true }).filter({ visible: true }).waitFor();
}

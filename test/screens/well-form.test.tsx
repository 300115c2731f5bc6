import { screen } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption } from '../support/screen-actions.ts';
import { confirmDateTimePicker, dismissDateTimePicker } from '../support/test-date-time-picker.tsx';

const US_LOCALE = { regionCode: 'US', decimalSeparator: '.' };

async function renderNewWellForm(options = {}) {
  const app = await renderApp({ initialUrl: '/wells/new', ...options });
  await fillFields({ Name: 'Barn', 'Total depth': '40' });
  return app;
}

async function saveWell(app) {
  await pressButton('Save well');
  await screen.findByText('Measure level');
  const [{ well }] = await firstValueFrom(app.database.observeWellList());
  return well;
}

describe('numbers', () => {
  it('reads a decimal comma', async () => {
    const app = await renderNewWellForm();

    await fillFields({ 'Total depth': ' 12,7 ' });

    expect((await saveWell(app)).totalDepthM).toBe(12.7);
  });

  it('stores feet and inches in metric units', async () => {
    const app = await renderNewWellForm({ locale: US_LOCALE });

    await fillFields({ 'Total depth': '300', 'Casing diameter': '6' });

    expect(await saveWell(app)).toMatchObject({ totalDepthM: 91.44, casingDiameterMm: 152.4 });
  });

  it('keeps the exact value of an unedited field that is shown rounded', async () => {
    const well = { totalDepthM: 40.123, casingDiameterMm: 133, pumpRatedFlowM3h: 2.4 };
    const app = await renderWell({ well, path: '/edit', locale: US_LOCALE });

    await fillFields({ Name: 'Barn' });
    await pressButton('Save well');
    await screen.findByRole('button', { name: /^Barn/ });

    expect(await app.getStoredWell()).toMatchObject(well);
  });
});

describe('depth reference', () => {
  it('converts typed depths from the ground to the casing top', async () => {
    const app = await renderNewWellForm();

    await selectOption('Ground');
    await fillFields({ 'Casing top above ground': '0.5', 'Pump intake': '30' });

    expect(await saveWell(app)).toMatchObject({ totalDepthM: 40.5, pumpIntakeM: 30.5 });
  });

  it('keeps a stored depth when only the reference changes', async () => {
    const app = await renderWell({ well: { totalDepthM: 40.3, casingTopHeightM: 0.1 } });
    await pressButton('Edit well');

    await selectOption('Ground');

    expect(screen.getByLabelText('Total depth')).toHaveDisplayValue('40.2');
    expect((await saveWell(app)).totalDepthM).toBe(40.3);
  });
});

it.each([
  [{ Name: '  ' }, 'Enter a name for this well.'],
  [{ Name: 'x'.repeat(61) }, 'Use at most 60 characters. This has 61.'],
  [{ 'Total depth': '4o' }, 'Enter one number, such as 12.5.'],
  [{ 'Total depth': '12,700' }, '12700 m is out of range. Enter 1 to 1000 m.'],
  [{ 'Pump intake': '41' }, 'This is below the bottom of the well.'],
  [{ Latitude: '91', Longitude: '0' }, /^91\s?° is out of range/],
  [{ Latitude: '52' }, 'Enter the longitude too.'],
])('rejects %j', async (fields, expectedMessage) => {
  await renderNewWellForm();

  await fillFields(fields);
  await pressButton('Save well');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('drilling date', () => {
  it('stores the picked date', async () => {
    const app = await renderNewWellForm();

    await pressButton('Drilling date: Not set');
    await confirmDateTimePicker(new Date(2019, 4, 17));

    expect((await saveWell(app)).drilledOn).toBe('2019-05-17');
  });

  it('stays unset when the picker is dismissed', async () => {
    const app = await renderNewWellForm();

    await pressButton('Drilling date: Not set');
    await dismissDateTimePicker();

    expect(await saveWell(app)).not.toHaveProperty('drilledOn');
  });
});

describe('location', () => {
  it('stores a GPS fix', async () => {
    const app = await renderNewWellForm();

    await pressButton('Use my location');
    await screen.findByText(/GPS accurate to/);

    expect(await saveWell(app)).toMatchObject({ locationSource: 'gps', lat: expect.any(Number) });
  });

  it('accepts typed coordinates when access is denied', async () => {
    const app = await renderNewWellForm({ controls: { locationAnswer: 'blocked' } });

    await pressButton('Use my location');
    await screen.findByText('Location access is off');
    await fillFields({ Latitude: '-33,92', Longitude: '0' });

    expect(await saveWell(app)).toMatchObject({ locationSource: 'manual', lat: -33.92, lon: 0 });
  });

  it('reports a failed fix', async () => {
    await renderNewWellForm({ controls: { gpsResult: 'failure' } });

    await pressButton('Use my location');

    expect(await screen.findByText('Could not find your location')).toBeOnTheScreen();
  });
});

describe('failed write', () => {
  async function renderFailedSave() {
    const app = await renderNewWellForm();
    await app.controls.setState({ isWriteFailing: true });
    await pressButton('Save well');
    return app;
  }

  it('shows an error and keeps the typed values', async () => {
    await renderFailedSave();

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barn');
    expect(screen.getByLabelText('Total depth')).toHaveDisplayValue('40');
  });

  it('saves on a retry', async () => {
    const app = await renderFailedSave();

    await app.controls.setState({ isWriteFailing: false });

    expect((await saveWell(app)).name).toBe('Barn');
  });
});

describe('closing with changes', () => {
  it('keeps the form on "Keep editing"', async () => {
    await renderNewWellForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barn');
  });

  it('leaves on "Discard"', async () => {
    await renderNewWellForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await renderWell({ measurements: [{ valueM: 12.5 }] });
    await pressButton('Edit well');
    await pressButton('Delete well');
    await pressButton('Delete');
  });

  it('removes the well', async () => {
    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  });

  it('restores the well with its measurements on "Undo"', async () => {
    await pressButton('Undo');

    expect(await screen.findByText('12.50 m to water')).toBeOnTheScreen();
  });
});

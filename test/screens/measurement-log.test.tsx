import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, toggleSwitch } from '../support/screen-actions.ts';
import { confirmDateTimePicker } from '../support/test-date-time-picker.tsx';

const ACOUSTIC_LEVEL = { method: 'acoustic', confidence: 'low', valueM: 20.0163, spreadM: 0.6 };

async function saveMeasurement(app) {
  await pressButton('Save measurement');
  await screen.findByText('Measure level');
  return (await app.getStoredMeasurements()).at(-1);
}

describe('log', () => {
  it('shows the water above the pump', async () => {
    await renderWell({
      well: { pumpIntakeM: 30, casingDiameterMm: 150 },
      measurements: [{ valueM: 20 }],
    });

    expect(await screen.findByText('10.00 m')).toBeOnTheScreen();
    expect(screen.getByText('About 177 L')).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    await renderWell({ measurements: [{ valueM: 20 }, { kind: 'depth', valueM: 39 }] });

    await selectOption('Depth');

    expect(screen.getByRole('button', { name: /^Depth, 39.00 m/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Static level/ })).toBeNull();
  });

  it('says when a filter has no entries', async () => {
    await renderWell({ measurements: [{ valueM: 20 }] });

    await selectOption('Yield');

    expect(screen.getByText('No yield entries')).toBeOnTheScreen();
  });
});

describe('adding by hand', () => {
  it('stores zero as a value, with note and cloudiness', async () => {
    const app = await renderWell({ path: '/measurements/new' });

    await fillFields({ 'Depth to water': '0', Note: 'After the flood' });
    await toggleSwitch('Water is cloudy');

    expect(await saveMeasurement(app)).toMatchObject({
      valueM: 0,
      turbid: true,
      note: 'After the flood',
    });
  });

  it('stores a dry well without a level', async () => {
    const app = await renderWell({ path: '/measurements/new' });

    await fillFields({ 'Depth to water': 'none' });
    await selectOption('Dry');

    const { levelStatus, valueM } = await saveMeasurement(app);
    expect({ levelStatus, valueM }).toEqual({ levelStatus: 'dry' });
  });

  it('stores a yield without a dynamic level', async () => {
    const app = await renderWell({ path: '/measurements/new' });

    await selectOption('Yield');
    await fillFields({ Flow: '2,4' });

    expect(await saveMeasurement(app)).toMatchObject({ kind: 'yield', flowM3h: 2.4 });
  });

  it('rejects a time in the future', async () => {
    await renderWell({ path: '/measurements/new', currentTime: '2026-06-15T12:00:00Z' });

    await pressButton('Time: 12:00');
    await confirmDateTimePicker(new Date('2026-06-15T13:00:00Z'));

    expect(await screen.findByText(/This time is in the future/)).toBeOnTheScreen();
  });

  it.each([
    ['45', /below the bottom of this well/],
    ['21', /far from the previous reading, 12.00 m/],
  ])('asks before it saves a level of %s m', async (text, expectedMessage) => {
    const app = await renderWell({ path: '/measurements/new', measurements: [{ valueM: 12 }] });

    await fillFields({ 'Depth to water': text });
    await pressButton('Save measurement');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.getStoredMeasurements()).toHaveLength(1);
  });

  it('saves an implausible level on "Save anyway"', async () => {
    await renderWell({ path: '/measurements/new' });

    await fillFields({ 'Depth to water': '45' });
    await pressButton('Save measurement');
    await pressButton('Save anyway');

    expect(await screen.findByRole('button', { name: /^Static level, 45.00 m/ })).toBeOnTheScreen();
  });

  it('shows an error and keeps the typed value when the write fails', async () => {
    const app = await renderWell({ path: '/measurements/new' });
    await fillFields({ 'Depth to water': '12,7' });

    await app.controls.setState({ isWriteFailing: true });
    await pressButton('Save measurement');

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Depth to water')).toHaveDisplayValue('12,7');
  });
});

describe('editing', () => {
  async function renderEditForm(measurement) {
    const app = await renderWell({ measurements: [measurement] });
    await pressButton(/^(Static level|Yield), /);
    return app;
  }

  it('keeps the value, method and time of an acoustic level when a note is added', async () => {
    const original = { ...ACOUSTIC_LEVEL, takenAt: '2026-06-01T10:00:27-07:00' };
    const app = await renderEditForm(original);

    await fillFields({ Note: 'Windy' });

    expect(await saveMeasurement(app)).toMatchObject({ ...original, note: 'Windy' });
  });

  it('marks a retyped acoustic level as manual', async () => {
    const app = await renderEditForm(ACOUSTIC_LEVEL);

    await fillFields({ 'Depth to water': '20.3' });

    const { method, confidence, spreadM } = await saveMeasurement(app);
    expect({ method, confidence, spreadM }).toEqual({ method: 'manual', confidence: 'high' });
  });

  it('recomputes the flow of a container test', async () => {
    const calculation = { containerL: 100, fillTimeS: 60, flowM3h: 6 };
    const app = await renderEditForm({ kind: 'yield', method: 'calculated', ...calculation });

    await fillFields({ 'Time to fill': '120' });

    expect(await saveMeasurement(app)).toMatchObject({ method: 'calculated', flowM3h: 3 });
  });

  it('deletes an entry', async () => {
    await renderEditForm({ valueM: 20 });

    await pressButton('Delete measurement');

    expect(await screen.findByText('No measurements')).toBeOnTheScreen();
  });

  it('restores a deleted entry on "Undo"', async () => {
    await renderEditForm({ valueM: 20 });

    await pressButton('Delete measurement');
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Static level, 20.00 m/ })).toBeOnTheScreen();
  });
});

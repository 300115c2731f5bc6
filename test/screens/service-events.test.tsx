import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, selectTab } from '../support/screen-actions.ts';
import { confirmDateTimePicker } from '../support/test-date-time-picker.tsx';

async function openServiceForm(options = {}) {
  const app = await renderWell(options);
  await pressButton('Add');
  await pressButton('Service work');
  return app;
}

function buildYieldTest(takenAt, flowM3h) {
  return [
    { takenAt, valueM: 10 },
    { takenAt, kind: 'yield', flowM3h, valueM: 12 },
  ];
}

it('shows how much specific yield came back after a cleaning', async () => {
  await openServiceForm({
    measurements: [
      ...buildYieldTest('2026-03-01T10:00:00Z', 2),
      ...buildYieldTest('2026-05-01T10:00:00Z', 3),
    ],
  });

  await pressButton(/^Date:/);
  await confirmDateTimePicker(new Date(2026, 3, 1));
  await pressButton('Save entry');

  expect(
    await screen.findByText('Specific yield went from 1.00 to 1.50 m³/h per m (+50 %)'),
  ).toBeOnTheScreen();
});

it('ends a siltation warning with a cleaning', async () => {
  await openServiceForm({ measurements: [{ kind: 'depth', valueM: 30 }] });

  await pressButton('Save entry');
  await selectTab('Diagnostics');

  expect(await screen.findByRole('heading', { name: 'Siltation: Needs data' })).toBeOnTheScreen();
});

it('sets the total depth with a deepening', async () => {
  const app = await openServiceForm();

  await selectOption('Deepening');
  await fillFields({ 'New total depth': '55' });
  await pressButton('Save entry');

  expect((await app.getStoredWell()).totalDepthM).toBe(55);
});

it('says that the total depth remains after a deepening is deleted', async () => {
  await openServiceForm();
  await selectOption('Deepening');
  await fillFields({ 'New total depth': '55' });
  await pressButton('Save entry');

  await pressButton(/^Deepening, /);

  expect(await screen.findByText(/total depth stays 55\sm/)).toBeOnTheScreen();
});

describe('a saved entry', () => {
  beforeEach(async () => {
    await openServiceForm();
    await pressButton('Save entry');
    await pressButton(/^Cleaning, /);
  });

  it('can be edited', async () => {
    await selectOption('Casing repair');
    await pressButton('Save entry');

    expect(await screen.findByRole('button', { name: /^Casing repair, / })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton('Delete entry');

    expect(await screen.findByText('No measurements')).toBeOnTheScreen();
  });
});

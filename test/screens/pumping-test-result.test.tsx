import { screen } from '@testing-library/react-native';
import { buildWellContent } from '../support/factories.ts';
import { buildFinishedTestContent } from '../support/finished-pumping-test.ts';
import { renderApp } from '../support/render-app.tsx';
import { fillFields, pressButton, toggleSwitch } from '../support/screen-actions.ts';

function renderWellWithTest(overrides = {}) {
  return renderApp({
    seed: async (database) => {
      const well = await database.wells.insert(buildWellContent({ totalDepthM: 96 }));
      await database.pumpingTests.insert(buildFinishedTestContent(well.id, overrides));
      return well.id;
    },
    initialUrl: (wellId) => `/wells/${wellId}`,
  });
}

async function openResult(overrides = {}) {
  await renderWellWithTest(overrides);
  await pressButton(/^Pumping test, /);
}

it('opens the result from the log', async () => {
  await openResult();

  expect(await screen.findByText(/^That rate held with the water 9.62 m below/)).toBeOnTheScreen();
});

it('explains a test with too little data', async () => {
  await openResult({ readings: [] });

  expect(await screen.findByText(/must cover at least 5 minutes of pumping/)).toBeOnTheScreen();
});

it('stores a corrected reading as manual', async () => {
  await openResult();

  await pressButton(/^Pumping, 10\smin/);
  await fillFields({ 'Corrected depth to water': '49,5' });
  await pressButton('Save changes');

  expect(
    await screen.findByRole('button', { name: /^Pumping, 10\smin, level 49.50.*By hand$/ }),
  ).toBeOnTheScreen();
});

it('rejects a blank level', async () => {
  await openResult();

  await pressButton(/^Pumping, 10\smin/);
  await fillFields({ 'Corrected depth to water': '' });
  await pressButton('Save changes');

  expect(await screen.findByText('Enter the depth to water.')).toBeOnTheScreen();
});

it('fits again without a newly excluded reading', async () => {
  await openResult();

  await pressButton(/^Pumping, 20\smin/);
  await toggleSwitch('Exclude this reading');
  await pressButton('Save changes');

  expect(await screen.findByText(/^Fitted to 7 readings from 25 min/)).toBeOnTheScreen();
});

it('restores a deleted test with Undo', async () => {
  await openResult();

  await pressButton('Delete test');
  await screen.findByText('No measurements');
  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: /^Pumping test, .*30 readings/ }),
  ).toBeOnTheScreen();
});

it('offers the running test in place of a new one', async () => {
  await renderWellWithTest({ isFinished: false });

  await screen.findByRole('button', { name: 'Continue pumping test' });

  expect(screen.queryByRole('button', { name: 'Run a pumping test' })).not.toBeOnTheScreen();
});

it('plots a running test without readings', async () => {
  await renderWellWithTest({
    isFinished: false,
    pumpingDurationS: undefined,
    method: 'manual',
    readings: [],
  });

  await pressButton('Continue pumping test');

  expect(await screen.findByLabelText('Drawdown against time: no readings.')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';

const SILTED_DEPTH = { kind: 'depth', valueM: 37.5 };

it('lists the most severe card first', async () => {
  const well = { pumpIntakeM: 30, pumpRatedFlowM3h: 10 };
  await renderWell({ well, measurements: [{ kind: 'yield', flowM3h: 2, valueM: 20 }] });

  await pressButton('Warning: Check pump');

  expect(screen.getAllByRole('heading', { name: /: / })[0]).toHaveAccessibleName(
    'Pump fault: Warning',
  );
});

it('leads from a missing field to the form, and then to a result', async () => {
  await renderWell({
    well: { pumpIntakeM: 30 },
    measurements: [{ kind: 'yield', flowM3h: 2, valueM: 20 }],
  });
  await selectTab('Diagnostics');

  await pressButton('Add the pump’s rated flow');
  await fillFields({ 'Pump rated flow': '2' });
  await pressButton('Save well');

  expect(await screen.findByRole('heading', { name: 'Pump fault: OK' })).toBeOnTheScreen();
});

it('refreshes when a measurement is deleted', async () => {
  const app = await renderWell({ measurements: [SILTED_DEPTH] });
  await selectTab('Diagnostics');
  const [{ id }] = await app.getStoredMeasurements();

  await act(() => app.database.measurements.markDeleted(id));

  expect(await screen.findByRole('heading', { name: 'Siltation: Needs data' })).toBeOnTheScreen();
});

it('evaluates at the present time on "Re-run"', async () => {
  const app = await renderWell({ measurements: [SILTED_DEPTH] });
  await selectTab('Diagnostics');

  app.setCurrentTime('2028-01-01T00:00:00Z');
  await pressButton('Re-run');

  expect(await screen.findByText(/Over a year old/)).toBeOnTheScreen();
});

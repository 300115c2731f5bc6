import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWell } from '../support/render-well.ts';
import { pressButton, selectOption, selectTab } from '../support/screen-actions.ts';

const LEVELS = [
  { takenAt: '2025-08-01T10:00:00Z', valueM: 20 },
  { takenAt: '2026-06-01T10:00:00Z', valueM: 20.4 },
];

async function renderCharts(measurements) {
  const app = await renderWell({ measurements });
  await selectTab('Charts');
  return app;
}

function getLevelChart() {
  return screen.getByRole('img', { name: /^Depth to water chart/ });
}

async function fireGesture(name: 'tap' | 'pan', position: { x: number; y: number }) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position }));
  await act(() => fireGestureHandler(getByGestureTestId(`levels-${name}`), events));
}

it('needs more measurements with a single point', async () => {
  await renderCharts([LEVELS[0]]);

  expect(screen.getAllByText('Need more measurements')).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Measure the static level' })).toBeOnTheScreen();
});

it('offers all dates when only the range hides the points', async () => {
  await renderCharts(LEVELS);
  await selectOption('3 months');

  await pressButton('Show all dates');

  expect(getLevelChart()).toBeOnTheScreen();
});

it('summarizes a chart for screen readers', async () => {
  await renderCharts(LEVELS);

  expect(getLevelChart()).toHaveAccessibleName(
    /2 readings, from 20.00\sm on 1 Aug 2025 to 20.40\sm on 1 Jun 2026/,
  );
});

it('follows the unit setting', async () => {
  const app = await renderCharts(LEVELS);

  await act(() => app.database.settings.update({ unitSystem: 'us' }));

  expect(await screen.findByRole('img', { name: /from 65.62\sft/ })).toBeOnTheScreen();
});

it.each(['tap', 'pan'] as const)('shows the nearest point on a %s', async (gestureName) => {
  await renderCharts(LEVELS);

  await fireGesture(gestureName, { x: 280, y: 100 });

  expect(screen.getByText('1 Jun 2026 · Static 20.40 m')).toBeOnTheScreen();
});

it('selects the deeper series near the bottom of the plot', async () => {
  await renderCharts([...LEVELS, { ...LEVELS[1], kind: 'dynamic_level', valueM: 24 }]);

  await fireGesture('tap', { x: 300, y: 200 });

  expect(screen.getByText('1 Jun 2026 · Dynamic 24.00 m')).toBeOnTheScreen();
});

it('names a service event below the plot', async () => {
  const app = await renderCharts(LEVELS);

  await act(() =>
    app.database.serviceEvents.insert({
      wellId: app.seeded,
      kind: 'cleaning',
      occurredAt: '2026-02-03T10:00:00Z',
    }),
  );

  expect(await screen.findByText('Cleaning, 3 Feb 2026')).toBeOnTheScreen();
});

it.each([
  [{ valueM: undefined, levelStatus: 'dry' }, 'Dry on 1 Jun 2026'],
  [{ valueM: undefined, levelStatus: 'flowing' }, 'Flowing on 1 Jun 2026'],
  [{ confidence: 'low' }, 'Not drawn, but in the log: 1 low-confidence reading.'],
  [{ levelStatus: 'recovering' }, 'Not drawn, but in the log: 1 reading taken while recovering.'],
])('explains why the reading %j has no point', async (reading, expectedText) => {
  await renderCharts([...LEVELS, reading]);

  expect(getLevelChart()).toHaveAccessibleName(/2 readings/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('limits the thresholds of a ten-year log to the latest season', async () => {
  const measurements = Array.from({ length: 120 }, (_, month) => ({
    takenAt: new Date(Date.UTC(2016, 6 + month, 1)).toISOString(),
    valueM: 20 + Math.sin((Math.PI * month) / 6),
  }));

  await renderCharts(measurements);

  expect(screen.getByText('Watch in June: 20.00 m')).toBeOnTheScreen();
  expect(screen.getByText(/apply only to the season/)).toBeOnTheScreen();
});

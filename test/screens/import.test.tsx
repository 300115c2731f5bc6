import { screen } from '@testing-library/react-native';
import { buildHourlyCsv, buildWorkbook } from '../import/support/build-files.ts';
import { buildPickedFile } from '../support/picked-file.ts';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, toggleSwitch } from '../support/screen-actions.ts';

const LEVELS = 'Date,Static level (m)\n2024-03-01,12.5\n2024-04-01,13';

async function chooseFile(content: string | Uint8Array, options = {}) {
  const pickFile = async () => buildPickedFile('levels.csv', content);
  const app = await renderWell({ path: '/import', services: { pickFile }, ...options });
  await pressButton('Choose a file');
  return app;
}

async function openQuestions(content: string, options = {}) {
  const app = await chooseFile(content, options);
  await pressButton('Continue');
  return app;
}

async function openPreview(content: string, options = {}) {
  const app = await openQuestions(content, options);
  await selectOption('Depth from the casing top');
  await pressButton('Preview');
  return app;
}

async function confirmImport() {
  await pressButton(/^Import \d/);
  await screen.findByText(/readings? imported$/);
}

describe('the file choice', () => {
  it('refuses a large file without reading it', async () => {
    const file = { ...buildPickedFile('large.csv', ''), byteCount: 1e9, readBytes: jest.fn() };
    await chooseFile('', { services: { pickFile: async () => file } });

    expect(await screen.findByText(/larger than 20\sMB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('imports the chosen sheet of a workbook', async () => {
    const header = ['Date', 'Static level (m)'];
    const app = await chooseFile(
      buildWorkbook({ North: [header, ['2024-03-01', 12]], South: [header, ['2024-03-01', 7]] }),
    );

    await pressButton('Sheet or table: Choose');
    await selectOption('South');
    await pressButton('Continue');
    await selectOption('Depth from the casing top');
    await pressButton('Preview');
    await confirmImport();

    expect(await app.getStoredMeasurements()).toMatchObject([{ valueM: 7 }]);
  });
});

describe('the questions', () => {
  it.each([
    ['Date,Static level\n2024-03-01,12', 'Choose the unit in the file.'],
    ['Date,Level (m)\n2024-03-01,12', 'Choose the kind of reading.'],
    ['Date,Static level (m)\n01/03/2024,12', 'Choose how the dates are written.'],
    ['Date;Static level (cm)\n2024-03-01;1,234', 'Choose how the numbers are written.'],
    ['Date,Static level (m)\n2024-03-01,-12', 'Choose what the minus means.'],
  ])('block the preview of %j', async (content, expectedText) => {
    await openQuestions(content);
    await selectOption('Depth from the casing top');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('refuse pressure head', async () => {
    await openQuestions(LEVELS);
    await selectOption('Pressure head');

    expect(screen.getByText('Pressure head is not a depth')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('convert an elevation with the entered height', async () => {
    const app = await openQuestions(LEVELS);
    await selectOption('Elevation');
    await fillFields({ 'Elevation of the casing top': '20' });
    await pressButton('Preview');
    await confirmImport();

    expect(await app.getStoredMeasurements()).toMatchObject([{ valueM: 7.5 }, { valueM: 7 }]);
  });

  it('do not require the height of a deselected reference', async () => {
    await openQuestions(LEVELS);
    await selectOption('Elevation');
    await selectOption('Depth from the casing top');
    await pressButton('Preview');

    expect(await screen.findByText('In your log')).toBeOnTheScreen();
  });

  it('select one of several wells', async () => {
    const app = await openQuestions('Well,Date,Static level (m)\nA,2024-03-01,12\nB,2024-03-01,7');
    await pressButton(/^Which well/);
    await selectOption('B');
    await selectOption('Depth from the casing top');
    await pressButton('Preview');
    await confirmImport();

    expect(await app.getStoredMeasurements()).toMatchObject([{ valueM: 7 }]);
  });

  it('are asked again after another column is chosen', async () => {
    await openQuestions('Date,Level (m),Other (ft)\n2024-03-01,12,80');
    await selectOption('Depth from the casing top');
    await pressButton('Back');
    await pressButton(/^Level or depth/);
    await selectOption('Other (ft)');
    await pressButton('Continue');

    expect(await screen.findByText('Choose what the readings measure.')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the raw and the parsed value', async () => {
    await openPreview('Date,Static level (cm)\n2024-03-01,154');

    expect(await screen.findByText('154')).toBeOnTheScreen();
    expect(screen.getByText('1.54 m')).toBeOnTheScreen();
  });

  it('lists a bad row with its number and cause', async () => {
    await openPreview(`${LEVELS}\n2024-05-01,n/a`);

    expect(await screen.findByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('“n/a” is not a number.')).toBeOnTheScreen();
  });

  it('offers no import when every row is a duplicate', async () => {
    await openPreview('Date,Static level (m)\n2024-03-01,12', {
      measurements: [{ takenAt: '2024-03-01T00:00:00Z', valueM: 12 }],
    });

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('includes a level below the bottom only after confirmation', async () => {
    await openPreview(`${LEVELS}\n2024-05-01,130`);
    await screen.findByRole('button', { name: 'Import 2 readings' });
    await toggleSwitch('Import anyway');

    expect(screen.getByRole('button', { name: 'Import 3 readings' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores every batch of a long file', async () => {
    const app = await openPreview(buildHourlyCsv(1100));
    await confirmImport();

    expect(await app.getStoredMeasurements()).toHaveLength(1100);
  });

  it('undoes only the imported readings', async () => {
    const app = await openPreview(LEVELS, { measurements: [{ valueM: 9 }] });
    await confirmImport();
    await pressButton('Undo import');
    await screen.findByText('Import undone');

    expect(await app.getStoredMeasurements()).toMatchObject([{ valueM: 9 }]);
  });

  it('can be retried after a failed write', async () => {
    const app = await openPreview(LEVELS);
    await app.controls.setState({ isWriteFailing: true });
    await pressButton('Import 2 readings');
    await screen.findByText('Could not finish the import');
    await app.controls.setState({ isWriteFailing: false });
    await pressButton('Try again');
    await screen.findByText('2 readings imported');

    expect(await app.getStoredMeasurements()).toHaveLength(2);
  });
});

import { screen } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { fillFields, pressButton, toggleSwitch } from '../support/screen-actions.ts';

const EXCLUSION_SWITCH = 'Leave out of the regional map';

function renderEditForm({ shareToMap = true, well = {} } = {}) {
  return renderApp({
    seed: async (database) => {
      await database.settings.update({ shareToMap });
      return database.wells.insert(buildWellContent(well));
    },
    initialUrl: ({ id }) => `/wells/${id}/edit`,
  });
}

async function saveWell(app) {
  await pressButton('Save well');
  const [{ well }] = await firstValueFrom(app.database.observeWellList());
  return well;
}

it.each([
  [undefined, true],
  [true, undefined],
])('changes excludeFromMap from %s to %s', async (excludeFromMap, expected) => {
  const app = await renderEditForm({ shareToMap: false, well: { excludeFromMap } });

  await toggleSwitch(EXCLUSION_SWITCH);

  expect((await saveWell(app)).excludeFromMap).toBe(expected);
});

describe('a first client label while sharing is on', () => {
  it('excludes a new well', async () => {
    const app = await renderApp({
      seed: (database) => database.settings.update({ shareToMap: true }),
      initialUrl: '/wells/new',
    });

    await fillFields({ Name: 'Barn', 'Total depth': '40', Client: 'Novak' });

    expect((await saveWell(app)).excludeFromMap).toBe(true);
  });

  it('excludes a stored well', async () => {
    const app = await renderEditForm();

    await fillFields({ Client: 'Novak' });

    expect((await saveWell(app)).excludeFromMap).toBe(true);
  });

  it('shows the hint about consent', async () => {
    await renderEditForm();

    await fillFields({ Client: 'Novak' });

    expect(screen.getByText(/^Switch this off once your client agrees/)).toBeOnTheScreen();
  });

  it('keeps the switch off after the user turns it off and edits the label', async () => {
    const app = await renderEditForm();
    await fillFields({ Client: 'Novak' });

    await toggleSwitch(EXCLUSION_SWITCH);
    await app.user.type(screen.getByLabelText('Client'), ' Farm');

    const { clientLabel, excludeFromMap } = await saveWell(app);
    expect({ clientLabel, excludeFromMap }).toEqual({ clientLabel: 'Novak Farm' });
  });
});

it.each([
  ['sharing is off', { shareToMap: false }],
  ['the well already has one', { well: { clientLabel: 'Nowak' } }],
])('does not exclude a well for a client label when %s', async (_description, options) => {
  await renderEditForm(options);

  await fillFields({ Client: 'Novak' });

  expect(screen.getByRole('switch', { name: EXCLUSION_SWITCH })).not.toBeChecked();
});

import { screen } from '@testing-library/react-native';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';

describe('startup', () => {
  it('lists a well that was stored before the app started', async () => {
    await renderApp({
      seed: (database) => database.wells.insert(buildWellContent({ name: 'Orchard' })),
    });

    expect(await screen.findByText('Orchard')).toBeOnTheScreen();
  });
});

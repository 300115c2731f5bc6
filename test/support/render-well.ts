import type { Measurement, RecordContent, Well } from '@well/domain/records';
import { firstValueFrom } from 'rxjs';
import { buildMeasurementContent, buildWellContent } from './factories.ts';
import { renderApp } from './render-app.tsx';

type RenderWellOptions = Omit<
  NonNullable<Parameters<typeof renderApp>[0]>,
  'seed' | 'initialUrl'
> & {
  well?: Partial<RecordContent<Well>>;
  measurements?: Partial<RecordContent<Measurement>>[];
  /** Appended to the well's URL. */
  path?: string;
};

/** Stores one well with its measurements, and starts the app on one of that well's routes. */
export async function renderWell({
  well,
  measurements = [],
  path = '',
  ...options
}: RenderWellOptions = {}) {
  const app = await renderApp({
    ...options,
    seed: async (database) => {
      const { id: wellId } = await database.wells.insert(buildWellContent(well));
      await database.measurements.insertMany(
        measurements.map((overrides) => buildMeasurementContent({ wellId, ...overrides })),
      );
      return wellId;
    },
    initialUrl: (wellId) => `/wells/${wellId}${path}`,
  });
  return Object.assign(app, {
    getStoredWell: () => firstValueFrom(app.database.wells.observeById(app.seeded)),
    getStoredMeasurements: () =>
      firstValueFrom(app.database.measurements.observeByWell(app.seeded)),
  });
}

import path from 'node:path';
import { act, cleanup, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';
import type { DevState } from '../../dev/fakes/dev-controls.ts';
import { AppProviders } from '../../mobile/src/app-providers.tsx';
import { useDatabase } from '../../mobile/src/database/database-context.ts';
import type { Database } from '../../mobile/src/database/types.ts';
import type { Services } from '../../mobile/src/platform/services.ts';
import { mockAppState } from './app-state.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from './test-database.ts';
import { createTestServices, type TestServiceOptions } from './test-services.ts';

const ROUTE_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

type RenderAppOptions<Seeded> = TestServiceOptions & {
  /** Runs before the app starts. Its result is passed to initialUrl and returned as `seeded`. */
  seed?: (database: Database) => Promise<Seeded>;
  initialUrl?: string | ((seeded: Seeded) => string);
  isDisclaimerAccepted?: boolean;
  currentTime?: Date | string;
  /** Replaces single services, for example with one that rejects. */
  services?: Partial<Services>;
};

let activeContext: DatabaseTestContext | undefined;
let appDatabase: Database | undefined;

/** Unmounts the app and deletes its files, so that a test can start a second device. */
export async function closeApp() {
  if (activeContext === undefined) return;
  await cleanup();
  // RxDB closes through a global queue of timers. A discarded fake timer would block that queue.
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
  await appDatabase?.close();
  await activeContext.dispose();
  appDatabase = undefined;
  activeContext = undefined;
}

afterEach(closeApp);

/** Stores the app's own database instance, so that a test's writes update the screens. */
function DatabaseObserver() {
  const database = useDatabase();
  useEffect(() => {
    appDatabase = database;
  }, [database]);
  return null;
}

function getAppDatabase(): Database {
  if (appDatabase !== undefined) return appDatabase;
  throw new Error('The app has not opened its database', { cause: activeContext?.loggedErrors[0] });
}

async function seedDatabase<Seeded>(
  testContext: DatabaseTestContext,
  { seed, isDisclaimerAccepted = true }: RenderAppOptions<Seeded>,
): Promise<Seeded> {
  const database = await testContext.openDatabase();
  if (isDisclaimerAccepted) {
    const disclaimerAcceptedAt = testContext.services.getCurrentTime().toISOString();
    await database.settings.update({ disclaimerAcceptedAt });
  }
  const seeded = await seed?.(database);
  await database.close();
  return seeded as Seeded;
}

/** Starts the app's real routes on a new SQLite file. Timers are fake until the test ends. */
export async function renderApp<Seeded = undefined>(options: RenderAppOptions<Seeded> = {}) {
  if (activeContext !== undefined) throw new Error('closeApp must precede a second renderApp call');
  const testContext = createDatabaseTestContext();
  activeContext = testContext;
  const { initialUrl = '/', currentTime } = options;
  if (currentTime !== undefined) testContext.setCurrentTime(currentTime);

  const seeded = await seedDatabase(testContext, options);
  const { services, controls, audio, notifications, sideEffects } = createTestServices(
    testContext.services,
    options,
  );
  const appServices = { ...services, ...options.services };
  const setAppState = mockAppState();

  const { getPathname, getSearchParams } = await renderRouter(ROUTE_DIRECTORY, {
    initialUrl: typeof initialUrl === 'string' ? initialUrl : initialUrl(seeded),
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={appServices}>
        {children}
        <DatabaseObserver />
      </AppProviders>
    ),
  });
  // Startup ends with a logged error or an open database.
  await waitFor(() => testContext.loggedErrors.length > 0 || getAppDatabase());

  return {
    seeded,
    user: userEvent.setup(),
    get database() {
      return getAppDatabase();
    },
    controls: {
      getState: controls.getState,
      setState: (changes: Partial<DevState>) => act(async () => controls.setState(changes)),
      interruptAudio: () => act(async () => controls.interruptAudio()),
    },
    isMicrophoneOpen: audio.isSessionOpen,
    notifications,
    sideEffects,
    loggedErrors: testContext.loggedErrors,
    setCurrentTime: testContext.setCurrentTime,
    setAppState,
    getPathname,
    getSearchParams,
  };
}

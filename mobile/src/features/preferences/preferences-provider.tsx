import type { Settings } from '@well/domain/records';
import {
  createFormatter,
  resolveUnitPreferences,
  type Formatter,
  type UnitPreferences,
} from '@well/domain/units';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { map } from 'rxjs';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import type { DeviceLocale } from '../../platform/services.ts';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useQuery } from '../common/use-query.ts';

type Preferences = { settings: Settings; units: UnitPreferences; formatter: Formatter };

const PreferencesContext = createContext<Preferences | null>(null);

function resolvePreferences(settings: Settings, locale: DeviceLocale): Preferences {
  const units = resolveUnitPreferences(settings, locale.regionCode);
  return { settings, units, formatter: createFormatter(units, locale) };
}

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const database = useDatabase();
  const query = useQuery(
    useMemo(
      () => database.settings.observe().pipe(map((stored) => resolvePreferences(stored, locale))),
      [database, locale],
    ),
  );
  if (query.status !== 'ready') return <QueryFallback query={query} />;
  return <PreferencesContext value={query.data}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (preferences === null) throw new Error('usePreferences requires a PreferencesProvider');
  return preferences;
}

export function useFormatter(): Formatter {
  return usePreferences().formatter;
}

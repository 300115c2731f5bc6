import type { FlowUnit, Settings, UnitSystem } from '../records/index.ts';

const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;
const LITRES_PER_US_GALLON = 3.785411784;

/** The United States and its territories. */
const US_REGION_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];

/** Storage units: m, mm, L, °C, m³/h, m³/h per m, s, min and degrees, in this order. */
export type Quantity =
  | 'length'
  | 'diameter'
  | 'volume'
  | 'temperature'
  | 'flow'
  | 'specificYield'
  | 'seconds'
  | 'minutes'
  | 'coordinate';

/** displayValue = storageValue * scale + offset */
export type Unit = { symbol: string; scale: number; offset?: number; fractionDigits: number };

export type UnitPreferences = { unitSystem: UnitSystem; flowUnit: FlowUnit };

const SYSTEM_UNITS = {
  metric: {
    length: { symbol: 'm', scale: 1, fractionDigits: 2 },
    diameter: { symbol: 'mm', scale: 1, fractionDigits: 0 },
    volume: { symbol: 'L', scale: 1, fractionDigits: 1 },
    temperature: { symbol: '°C', scale: 1, fractionDigits: 1 },
  },
  us: {
    length: { symbol: 'ft', scale: 1 / METRES_PER_FOOT, fractionDigits: 2 },
    diameter: { symbol: 'in', scale: 1 / MILLIMETRES_PER_INCH, fractionDigits: 2 },
    volume: { symbol: 'gal', scale: 1 / LITRES_PER_US_GALLON, fractionDigits: 1 },
    temperature: { symbol: '°F', scale: 1.8, offset: 32, fractionDigits: 1 },
  },
} satisfies Record<UnitSystem, Record<string, Unit>>;

export const FLOW_UNIT_DEFINITIONS: Record<FlowUnit, Unit> = {
  m3h: { symbol: 'm³/h', scale: 1, fractionDigits: 2 },
  lpm: { symbol: 'L/min', scale: 1000 / 60, fractionDigits: 1 },
  gpm: { symbol: 'gpm', scale: 1000 / 60 / LITRES_PER_US_GALLON, fractionDigits: 1 },
};

export function isUsRegion(regionCode: string | null): boolean {
  return regionCode !== null && US_REGION_CODES.includes(regionCode);
}

export function getDefaultFlowUnit(unitSystem: UnitSystem): FlowUnit {
  return unitSystem === 'us' ? 'gpm' : 'm3h';
}

export function resolveUnitPreferences(
  settings: Settings,
  regionCode: string | null,
): UnitPreferences {
  const unitSystem = settings.unitSystem ?? (isUsRegion(regionCode) ? 'us' : 'metric');
  return { unitSystem, flowUnit: settings.defaultFlowUnit ?? getDefaultFlowUnit(unitSystem) };
}

export function getUnits({ unitSystem, flowUnit }: UnitPreferences): Record<Quantity, Unit> {
  const { length } = SYSTEM_UNITS[unitSystem];
  const flow = FLOW_UNIT_DEFINITIONS[flowUnit];
  return {
    ...SYSTEM_UNITS[unitSystem],
    flow,
    specificYield: {
      symbol: `${flow.symbol} per ${length.symbol}`,
      scale: flow.scale / length.scale,
      fractionDigits: 2,
    },
    seconds: { symbol: 's', scale: 1, fractionDigits: 1 },
    minutes: { symbol: 'min', scale: 1, fractionDigits: 1 },
    coordinate: { symbol: '°', scale: 1, fractionDigits: 6 },
  };
}

export function convertFromStorage(storageValue: number, unit: Unit): number {
  return storageValue * unit.scale + (unit.offset ?? 0);
}

export function convertToStorage(displayValue: number, unit: Unit): number {
  return removeFloatError((displayValue - (unit.offset ?? 0)) / unit.scale);
}

/** Rounds to 9 decimals, which turns 91.44000000000001 into 91.44. */
export function removeFloatError(value: number): number {
  return Number(value.toFixed(9));
}

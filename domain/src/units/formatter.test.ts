import { describe, expect, it } from 'vitest';
import { createFormatter, resolveUnitPreferences } from './index.ts';

function buildFormatter(regionCode, decimalSeparator = '.', settings = {}) {
  const preferences = resolveUnitPreferences(settings, regionCode);
  return createFormatter(preferences, { regionCode, decimalSeparator });
}

describe('formatQuantity', () => {
  it.each([
    ['GB', 20.016, 'length', '20.02\u00A0m'],
    ['US', 91.44, 'length', '300.00\u00A0ft'],
    ['US', 152.4, 'diameter', '6.00\u00A0in'],
    ['US', 10, 'temperature', '50.0\u00A0°F'],
    ['US', 18.927, 'volume', '5.0\u00A0gal'],
    ['US', 6, 'flow', '26.4\u00A0gpm'],
    ['US', 1, 'specificYield', '1.34\u00A0gpm per ft'],
    ['GB', -0.001, 'length', '0.00\u00A0m'],
  ])('in region %s shows %d (%s) as %s', (regionCode, value, quantity, expected) => {
    expect(buildFormatter(regionCode).formatQuantity(value, quantity)).toBe(expected);
  });

  it('uses the decimal separator of the locale', () => {
    expect(buildFormatter('DE', ',').formatValue(12.7, 'length')).toBe('12,70');
  });

  it('prefers the chosen unit system to the region', () => {
    expect(buildFormatter('US', '.', { unitSystem: 'metric' }).getSymbol('length')).toBe('m');
  });
});

it.each([
  [100, '100'],
  [100.5, '100.5'],
  [0.05, '0.05'],
  [0, '0'],
])('formatShortValue shows %d as %s', (value, expected) => {
  expect(buildFormatter('GB').formatShortValue(value, 'length')).toBe(expected);
});

it('formatRange rounds converted limits inward', () => {
  const text = buildFormatter('US').formatRange({ min: 1, max: 300 }, 'length');

  expect(text).toBe('3.29 to 984.25\u00A0ft');
});

describe('parseValue', () => {
  it.each([
    ['300', 'length', 91.44],
    ['300 ft', 'length', 91.44],
    ['50', 'temperature', 10],
    ['0', 'length', 0],
    ['  ', 'length', null],
    ['12 m', 'length', NaN],
  ])('in US units reads "%s" (%s) as %s', (text, quantity, expected) => {
    expect(buildFormatter('US').parseValue(text, quantity)).toBe(expected);
  });

  it('reads a coordinate with three decimals as a decimal in a comma locale', () => {
    expect(buildFormatter('DE', ',').parseValue('52.520', 'coordinate')).toBe(52.52);
  });
});

describe('formatRecentDate', () => {
  it.each([
    ['GB', '2027-01-08T08:15:00+09:00', 'Today, 08:15'],
    ['US', '2027-01-07T17:40:00-08:00', 'Yesterday, 5:40 PM'],
    ['GB', '2027-01-04T23:59:00-11:00', '4 Jan'],
    ['US', '2026-12-12T10:00:00Z', 'Dec 12, 2026'],
  ])('in region %s shows the wall-clock time of %s as %s', (regionCode, timestamp, expected) => {
    const now = new Date(2027, 0, 8, 12);

    expect(buildFormatter(regionCode).formatRecentDate(timestamp, now)).toBe(expected);
  });
});

import { getLocales } from 'expo-localization';
import type { DeviceLocale } from './services.ts';

export function getDeviceLocale(): DeviceLocale {
  const [{ regionCode, decimalSeparator }] = getLocales();
  return { regionCode, decimalSeparator: decimalSeparator === ',' ? ',' : '.' };
}

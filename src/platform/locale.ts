import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from './services';

export function getLocale(): DeviceLocale {
  const [{ languageTag, textDirection }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    direction: textDirection,
    uses24HourClock: uses24hourClock,
  };
}

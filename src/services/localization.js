import { getCalendars, getLocales } from 'expo-localization';

/**
 * `locale` is the BCP 47 tag of the phone's first language. `regionCode` is the ISO 3166 code of
 * the phone's region, or undefined when it has none. `hourCycle` is the phone's 24-hour setting,
 * which the tag does not carry.
 *
 * @returns {{locale: string, regionCode: string | undefined, hourCycle: 'h12' | 'h23'}}
 */
export function getLocalization() {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    regionCode: regionCode || undefined,
    hourCycle: uses24hourClock ? 'h23' : 'h12',
  };
}

import { getLocales } from 'expo-localization';

/**
 * `locale` is the BCP 47 tag of the phone's first language. `regionCode` is the ISO 3166 code of
 * the phone's region, or undefined when it has none.
 *
 * @returns {{locale: string, regionCode: string | undefined}}
 */
export function getLocalization() {
  const [{ languageTag, regionCode }] = getLocales();
  return { locale: languageTag, regionCode: regionCode || undefined };
}

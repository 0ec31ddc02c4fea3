import { getLocales } from 'expo-localization';
import { getLocalization } from './localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['CA', 'CA'],
  [null, undefined],
  ['', undefined],
])('maps the first locale with regionCode %j', (regionCode, expectedRegionCode) => {
  getLocales.mockReturnValue([
    { languageTag: 'fr', regionCode },
    { languageTag: 'en-US', regionCode: 'US' },
  ]);

  expect(getLocalization()).toStrictEqual({ locale: 'fr', regionCode: expectedRegionCode });
});

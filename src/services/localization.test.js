import { getCalendars, getLocales } from 'expo-localization';
import { getLocalization } from './localization';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});

test.each([
  ['CA', 'CA'],
  [null, undefined],
  ['', undefined],
])('maps the first locale with regionCode %j', (regionCode, expectedRegionCode) => {
  getLocales.mockReturnValue([
    { languageTag: 'fr', regionCode },
    { languageTag: 'en-US', regionCode: 'US' },
  ]);

  expect(getLocalization()).toMatchObject({ locale: 'fr', regionCode: expectedRegionCode });
});

test.each([
  [true, 'h23'],
  [false, 'h12'],
])('maps uses24hourClock %j to hourCycle %s', (uses24hourClock, expectedHourCycle) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(getLocalization().hourCycle).toBe(expectedHourCycle);
});

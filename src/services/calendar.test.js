/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  AlarmMethod: { ALERT: 'alert' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  createEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const calendar = createCalendar();
const event = {
  id: '7',
  calendarId: '2',
  title: 'Service – Dana',
  notes: 'marker',
  location: '',
  date: '2027-03-14',
  isAllDay: true,
  alarmMinutes: 540,
};
const commonFields = {
  title: 'Service – Dana',
  notes: 'marker',
  location: '',
  allDay: true,
  availability: 'free',
  alarms: [{ relativeOffset: 540, method: 'alert' }],
};
const ANDROID_DATE_FIELDS = {
  startDate: new Date('2027-03-14T00:00:00Z'),
  endDate: new Date('2027-03-15T00:00:00Z'),
  timeZone: 'UTC',
  endTimeZone: 'UTC',
};

const buildIosDateFields = (start, end) => ({ startDate: new Date(start), endDate: new Date(end) });

afterEach(() => jest.resetAllMocks());

// Daylight saving starts in Los Angeles on the event's date.
describe.each([
  ['android', 'America/Los_Angeles', ANDROID_DATE_FIELDS],
  ['android', 'Pacific/Auckland', ANDROID_DATE_FIELDS],
  [
    'ios',
    'America/Los_Angeles',
    buildIosDateFields('2027-03-14T00:00:00-08:00', '2027-03-14T23:59:59.999-07:00'),
  ],
  [
    'ios',
    'Pacific/Auckland',
    buildIosDateFields('2027-03-14T00:00:00+13:00', '2027-03-14T23:59:59.999+13:00'),
  ],
])('on %s in %s', (platform, timeZone, dateFields) => {
  const expectedDetails = { ...commonFields, ...dateFields };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    globalThis.setTimeZone(timeZone);
  });

  test('creates the event on its day', async () => {
    await calendar.createEvent(event);

    expect(ExpoCalendar.createEventAsync).toHaveBeenCalledWith('2', expectedDetails);
  });

  test('sends every field in an update', async () => {
    await calendar.updateEvent(event);

    expect(ExpoCalendar.updateEventAsync).toHaveBeenCalledWith('7', expectedDetails);
  });

  test('reads the event back on the same day', async () => {
    const startDate = dateFields.startDate.toISOString();
    ExpoCalendar.getEventAsync.mockResolvedValue({
      ...commonFields,
      id: '7',
      calendarId: '2',
      startDate,
    });

    expect(await calendar.getEvent('7')).toEqual(event);
  });

  test('searches a range that holds the whole event', async () => {
    ExpoCalendar.getEventsAsync.mockResolvedValue([]);

    await calendar.listEvents(['2'], { firstDate: event.date, lastDate: event.date });

    const [, rangeStart, rangeEnd] = ExpoCalendar.getEventsAsync.mock.calls[0];
    expect(+rangeStart).toBeLessThan(+dateFields.startDate);
    expect(+rangeEnd).toBeGreaterThan(+dateFields.endDate);
  });
});

test.each(['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'])('%s means a missing event', async code => {
  ExpoCalendar.getEventAsync.mockRejectedValue({ code });

  expect(await calendar.getEvent('7')).toBeNull();
});

test('another error does not mean a missing event', async () => {
  ExpoCalendar.getEventAsync.mockRejectedValue({ code: 'E_MISSING_PERMISSIONS' });

  await expect(calendar.getEvent('7')).rejects.toEqual({ code: 'E_MISSING_PERMISSIONS' });
});

test('the default on Android is the primary calendar that is writable and visible', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([
    { id: '1', allowsModifications: false, isVisible: true, isPrimary: true },
    { id: '2', allowsModifications: true, isVisible: false, isPrimary: true },
    { id: '3', allowsModifications: true, isVisible: true, isPrimary: true },
  ]);

  expect(await calendar.listWritableCalendars()).toMatchObject([
    { id: '2', isDefault: false, isVisible: false },
    { id: '3', isDefault: true, isVisible: true },
  ]);
});

test('lists event calendars on iOS when there is no default', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([{ id: 'A', allowsModifications: true }]);
  ExpoCalendar.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'));

  const calendars = await calendar.listWritableCalendars();

  expect(ExpoCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  expect(calendars).toMatchObject([{ id: 'A', isDefault: false, isVisible: true }]);
});

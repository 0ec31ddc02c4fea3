import { screen, waitFor } from '@testing-library/react-native';
import { syncCalendar } from '../../src/features/calendar/operations/syncCalendar';
import { exportArchive } from '../support/backups';
import { buildCalendarNote, createCalendarServices, listEventValues } from '../support/calendar';
import { openNewNote, saveNote } from '../support/noteEditor';
import { buildCustomer } from '../support/records';
import {
  createOnboardedServices,
  fillField,
  openCustomer,
  openTab,
  press,
  renderApp,
  renderAppWithRecords,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const TOGGLE_NAME = 'Add to my calendar';
const NOTE_ROW_NAME = /^Service, Jan/;

const dana = buildCustomer();
const recordsWithNote = { customers: [dana], notes: [buildCalendarNote(dana)] };

const findToggle = checked => screen.findByRole('switch', { name: TOGGLE_NAME, checked });

function waitForEvents(services, fieldName, expectedValues) {
  return waitFor(() => expect(listEventValues(services, fieldName)).toEqual(expectedValues));
}

/** Opens a new note on a phone whose calendar has `calendarState`, and presses the toggle. */
async function pressToggleInNewNote(calendarState) {
  const services = await createOnboardedServices({ customers: [dana] });
  Object.assign(services.calendar, calendarState);
  await renderApp(services);
  await openNewNote('Dana');
  await fillField('Job details', 'Cleared the trap');
  await press(TOGGLE_NAME, 'switch');
  return services;
}

async function chooseCalendar(name) {
  await press(name, 'radio');
  await waitFor(() => expect(screen.queryByText('Which calendar?')).toBeNull());
}

async function renderSyncedApp() {
  const services = await renderApp(await createCalendarServices(recordsWithNote));
  await waitForEvents(services, 'id', ['1']);
  return services;
}

test('acceptance 6: a saved note has an event in the chosen calendar until it is deleted', async () => {
  const services = await pressToggleInNewNote();
  await chooseCalendar(/^Work/);
  await saveNote();

  await waitForEvents(services, 'calendarId', ['work']);
  expect(services.calendar.events).toMatchObject([
    { title: 'Service – Dana Whitfield', date: '2027-07-09', alarmMinutes: 540 },
  ]);

  await press(NOTE_ROW_NAME);
  await press('Delete note');
  await press('Delete note');

  await screen.findByText('Note deleted');
  await waitForEvents(services, 'id', []);
});

test('acceptance 7: denied access reverts the toggle, offers settings and still saves', async () => {
  const services = await pressToggleInNewNote({ promptAnswer: 'denied' });

  await screen.findByText(/^Calendar access is off/);
  await findToggle(false);
  await press('Open Settings');
  await saveNote();

  expect(services.links.settingsOpenCount).toBe(1);
  expect(await screen.findByRole('button', { name: NOTE_ROW_NAME })).toBeOnTheScreen();
});

test('the toggle stays off on a phone with no writable calendar', async () => {
  await pressToggleInNewNote({ calendars: [] });

  await screen.findByText(/has no calendar/);
  expect(await findToggle(false)).toBeOnTheScreen();
});

test('the next note remembers the toggle', async () => {
  await pressToggleInNewNote();
  await chooseCalendar(/^Work/);
  await saveNote();

  await press('New service note');

  expect(await findToggle(true)).toBeOnTheScreen();
});

test('a toggle remembered as on offers to ask for access', async () => {
  await renderAppWithRecords({ customers: [dana], profile: { addToCalendar: true } });
  await openNewNote('Dana');

  await press('Allow access');
  await chooseCalendar(/^Work/);

  expect(await screen.findByText('Work')).toBeOnTheScreen();
});

test('Settings asks for no access before the toggle is used', async () => {
  const services = await renderAppWithRecords();
  await openTab('Settings');

  await press('Calendar, Default calendar · reminder at 9:00 AM');

  await screen.findByText(/asks for calendar access then/);
  expect(services.calendar.permissionRequestCount).toBe(0);
});

test('choosing another calendar in Settings moves the event', async () => {
  const services = await renderSyncedApp();
  await openTab('Settings');

  await press(/^Calendar, Work/);
  await press(/^Family/, 'radio');

  await screen.findByRole('radio', { name: /^Family/, checked: true });
  await waitForEvents(services, 'calendarId', ['family']);
});

test('changing the reminder time in Settings moves the alarm', async () => {
  const services = await renderSyncedApp();
  await openTab('Settings');

  await press(/^Calendar, Work/);
  await press(/^Reminder time/);
  await fillField('Time (HH:mm)', '07:15');
  await press('Done');

  await screen.findByText(/^7:15.AM on the due day/);
  await waitForEvents(services, 'alarmMinutes', [435]);
});

test('Move date and its Undo update the event', async () => {
  const services = await renderSyncedApp();
  await openTab('Due');
  await press(/^Actions for Dana/);
  await press('Move date');

  await press(/^A week later/);
  await waitForEvents(services, 'date', ['2027-07-16']);
  await press('Undo');

  await screen.findByRole('button', { name: /due Jul 9$/ });
  await waitForEvents(services, 'date', ['2027-07-09']);
});

test('a start creates an event that has gone missing', async () => {
  const services = await createCalendarServices(recordsWithNote);
  await syncCalendar(services);
  await services.calendar.deleteEvent('1');

  await renderApp(services);

  await waitForEvents(services, 'id', ['2']);
});

test.each([
  ['card', async () => {}, /^Couldn’t update 1 due date/],
  ['note', () => press(NOTE_ROW_NAME), /^Couldn’t update this due date/],
])('Retry on the %s completes a failed sync', async (_, openScreen, message) => {
  const services = await createCalendarServices(recordsWithNote);
  services.calendar.failingMethods = ['createEvent'];
  await renderApp(services);
  await openCustomer('Dana');
  await openScreen();
  await screen.findByText(message);

  services.calendar.failingMethods = [];
  await press('Retry');

  await waitFor(() => expect(screen.queryByText(message)).toBeNull());
  expect(services.calendar.events).toHaveLength(1);
});

describe('after a restore without calendar access', () => {
  async function restoreOnNewPhone() {
    const archive = await exportArchive(await createCalendarServices(recordsWithNote));
    const services = await renderApp(await createTestServices());
    services.documentPicker.queueFile('backup.zip', archive);
    await press('Restore from a backup');
    await press('Replace and restore');
    await screen.findByText('Add due dates to calendar');
    return services;
  }

  const waitForNoticeRemoval = () =>
    waitFor(() => expect(screen.queryByText('Add due dates to calendar')).toBeNull());

  test('only the offered action asks for it, and then adds the events', async () => {
    const services = await restoreOnNewPhone();
    expect(services.calendar.permissionRequestCount).toBe(0);

    await press('Add due dates to calendar');

    await screen.findByText('Due dates added to your calendar');
    await waitForNoticeRemoval();
    expect(listEventValues(services, 'date')).toEqual(['2027-07-09']);
  });

  test('a dismissed offer remains in Settings', async () => {
    await restoreOnNewPhone();

    await press('Dismiss calendar notice');
    await waitForNoticeRemoval();
    await openTab('Settings');
    await press(/^Calendar,/);

    expect(await screen.findByText('Add due dates to calendar')).toBeOnTheScreen();
  });
});

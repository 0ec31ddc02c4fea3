import { screen, waitFor } from '@testing-library/react-native';
import { buildCalendarNote, createCalendarServices } from '../../../../tests/support/calendar';
import { openNewNote } from '../../../../tests/support/noteEditor';
import { buildCustomer } from '../../../../tests/support/records';
import { fillField, openTab, press, renderApp } from '../../../../tests/support/renderApp';
import { listDraftSummaries } from '../../../database/repositories/draftRepository';

const dana = buildCustomer();
const records = { customers: [dana], notes: [buildCalendarNote(dana)] };

test('a draft autosave does not retry a failed sync', async () => {
  const services = await createCalendarServices(records);
  services.calendar.failingMethods = ['createEvent'];
  await renderApp(services);
  await openNewNote('Dana');
  const createEvent = jest.spyOn(services.calendar, 'createEvent');

  await fillField('Job details', 'Cleared the trap');
  await waitFor(async () => expect(await listDraftSummaries(services.database)).toHaveLength(1));

  expect(createEvent).not.toHaveBeenCalled();
});

test('screens follow a change while the calendar does not answer', async () => {
  const services = await createCalendarServices(records);
  services.calendar.createEvent = () => new Promise(() => {});
  await renderApp(services);
  await openTab('Due');
  await press(/^Actions for Dana/);

  await press('Stop reminding');

  expect(await screen.findByText('Nothing due yet')).toBeOnTheScreen();
});

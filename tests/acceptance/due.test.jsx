import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getNote } from '../../src/database/repositories/noteRepository';
import { buildCustomer, buildNote, buildServiceType } from '../support/records';
import {
  createOnboardedServices,
  openCustomer,
  openTab,
  pickDate,
  press,
  renderApp,
  renderAppWithRecords,
} from '../support/renderApp';

const dana = buildCustomer({ phone: '(312) 555-0104' });
const drain = buildServiceType();

function buildDueNote(customer, nextDueDate) {
  return buildNote(customer, { serviceTypeId: drain.id, date: '2026-07-01', nextDueDate });
}

async function renderDueTab(records) {
  const services = await renderAppWithRecords({ serviceTypes: [drain], ...records });
  await openTab('Due');
  return services;
}

/** Opens the actions of Dana's only entry, and returns the services and a reader of its date. */
async function renderActions(nextDueDate, profile) {
  const note = buildDueNote(dana, nextDueDate);
  const services = await renderDueTab({ customers: [dana], notes: [note], profile });
  await press(/^Actions for Dana/);
  const getDueDate = async () => (await getNote(services.database, note.id)).nextDueDate;
  return { services, getDueDate };
}

function getSectionTitles() {
  const titles = screen.getAllByRole('heading').map(heading => heading.props.children);
  return titles.filter(title => title !== 'Due');
}

test('acceptance 8: a note due yesterday lists its customer under Overdue', async () => {
  await renderDueTab({ customers: [dana], notes: [buildDueNote(dana, '2027-01-09')] });

  await screen.findByRole('button', { name: 'Dana Whitfield, Drain maintenance, 1 day overdue' });
  expect(getSectionTitles()).toEqual(['Overdue']);
  expect(screen.getByRole('tab', { name: 'Due, 1 overdue' })).toBeOnTheScreen();
});

test('says what to do when nothing is due', async () => {
  await renderDueTab({ customers: [dana] });

  await press('Go to customers');

  expect(screen.getByRole('tab', { name: 'Customers' })).toBeSelected();
});

describe('with entries in several sections', () => {
  const dueDates = ['2027-01-09', '2027-01-24', '2027-01-25', '2028-02-29'];
  const customers = dueDates.map((_, index) => buildCustomer({ firstName: `Client${index}` }));
  const notes = dueDates.map((dueDate, index) => buildDueNote(customers[index], dueDate));

  test('titles the sections after the next 14 days by month', async () => {
    await renderDueTab({ customers, notes });

    await screen.findByRole('heading', { name: 'February 2028' });
    expect(getSectionTitles()).toEqual([
      'Overdue',
      'Next 14 days',
      'Later in January',
      'February 2028',
    ]);
  });

  test('narrows the list to the pressed count', async () => {
    await renderDueTab({ customers, notes });

    await press('Show only Next 14 days, 1', 'checkbox');

    await waitFor(() => expect(getSectionTitles()).toEqual(['Next 14 days']));
  });
});

test('moves an entry to Overdue on return to the foreground a day later', async () => {
  AppState.addEventListener.mockClear();
  const services = await renderDueTab({
    customers: [dana],
    notes: [buildDueNote(dana, '2027-01-10')],
  });
  await screen.findByRole('heading', { name: 'Next 14 days' });

  services.clock.setNow(new Date(2027, 0, 11, 7));
  await act(() => AppState.addEventListener.mock.calls.forEach(([, notify]) => notify('active')));

  await screen.findByRole('tab', { name: 'Due, 1 overdue' });
  expect(getSectionTitles()).toEqual(['Overdue']);
});

test('moves an entry to Overdue at midnight', async () => {
  const services = await createOnboardedServices({
    serviceTypes: [drain],
    customers: [dana],
    notes: [buildDueNote(dana, '2027-01-10')],
  });
  services.clock.setNow(new Date(2027, 0, 10, 23, 59, 59));
  await renderApp(services);
  await openTab('Due');
  await screen.findByRole('heading', { name: 'Next 14 days' });

  services.clock.setNow(new Date(2027, 0, 11));

  await screen.findByRole('tab', { name: 'Due, 1 overdue' });
  expect(getSectionTitles()).toEqual(['Overdue']);
});

test('an entry opens its customer', async () => {
  await renderDueTab({ customers: [dana], notes: [buildDueNote(dana, '2027-01-14')] });

  await press(/^Dana Whitfield, Drain/);

  expect(await screen.findByRole('button', { name: 'New service note' })).toBeOnTheScreen();
});

describe('a repeating service followed by a repair', () => {
  const repair = buildServiceType({ name: 'Repair', intervalDays: null });
  const records = {
    customers: [dana],
    serviceTypes: [drain, repair],
    notes: [buildDueNote(dana, '2027-10-05'), buildNote(dana, { serviceTypeId: repair.id })],
  };

  test('stays on the card', async () => {
    await renderAppWithRecords(records);

    await openCustomer('Dana');

    expect(await screen.findByText('Due Oct 5')).toBeOnTheScreen();
  });

  test('is the type that Log job selects', async () => {
    await renderDueTab(records);
    await press(/^Actions for Dana/);

    await press('Log job');

    expect(await screen.findByRole('radio', { name: 'Drain maintenance' })).toBeChecked();
  });
});

test('Call opens the dialer', async () => {
  const { services } = await renderActions('2027-01-14');

  await press('Call');

  expect(services.links.openedUrls).toEqual(['tel:3125550104']);
});

test('Text a reminder opens a prefilled message', async () => {
  const { services } = await renderActions('2027-01-14', { businessName: 'Ray & Son Ltd.' });

  await press('Text a reminder');

  const [address, body] = services.links.openedUrls[0].split('&body=');
  expect(address).toBe('sms:3125550104');
  expect(decodeURIComponent(body)).toBe(
    'Hi Dana, this is Ray & Son Ltd. Your Drain maintenance is due on Jan 14. ' +
      'When would be a good time for me to come by?',
  );
});

test('offers no call or text for a customer without a phone', async () => {
  const customer = buildCustomer();
  await renderDueTab({ customers: [customer], notes: [buildDueNote(customer, '2027-01-14')] });

  await press(/^Actions for Dana/);

  await screen.findByRole('button', { name: 'Log job' });
  expect(screen.queryByRole('button', { name: /^(Call|Text)/ })).toBeNull();
});

test.each([
  ['2027-01-14', /^A week later/, '2027-01-21'],
  ['2027-01-31', /^A month later/, '2027-02-28'],
  ['2026-11-02', /^A week from today/, '2027-01-17'],
  ['2026-11-02', /^A month from today/, '2027-02-10'],
])('moves %s by %s to %s', async (dueDate, option, expectedDate) => {
  const { getDueDate } = await renderActions(dueDate);

  await press('Move date');
  await press(option);

  await screen.findByText(/^Moved to/);
  expect(await getDueDate()).toBe(expectedDate);
});

test('moves an entry to a picked date', async () => {
  await renderActions('2027-01-14');

  await press('Move date');
  await press('Pick a date');
  await pickDate('2027-03-05');

  expect(await screen.findByRole('button', { name: /due Mar 5$/ })).toBeOnTheScreen();
});

test('Stop reminding clears the due date', async () => {
  const { getDueDate } = await renderActions('2027-01-14');

  await press('Stop reminding');

  await screen.findByText('Nothing due yet');
  expect(await getDueDate()).toBeNull();
});

test('Undo restores a stopped reminder', async () => {
  await renderActions('2027-01-14');
  await press('Stop reminding');
  await screen.findByText('Nothing due yet');

  await press('Undo');

  expect(await screen.findByRole('button', { name: /due Jan 14$/ })).toBeOnTheScreen();
});

test('keeps the entry and says why when the change cannot be stored', async () => {
  const { services, getDueDate } = await renderActions('2027-01-14');
  jest.spyOn(services.database, 'run').mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Stop reminding');

  await screen.findByText(/out of storage/);
  expect(await getDueDate()).toBe('2027-01-14');
});

import { screen } from '@testing-library/react-native';
import { buildCustomer, buildNote } from '../../../../tests/support/records';
import {
  fillField,
  openCustomer,
  press,
  renderApp,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { createSyncedServices } from '../../../../tests/support/squareServices';

const dana = buildCustomer({
  phone: '(312) 555-0104',
  email: 'dana@example.com',
  address: '27 Juniper Ln',
});

async function openDanaCard() {
  const services = await renderAppWithRecords({
    customers: [dana],
    notes: [buildNote(dana), buildNote(dana)],
  });
  await openCustomer('Dana');
  return services;
}

test.each([
  ['Text', 'sms:3125550104'],
  ['Email', 'mailto:dana@example.com'],
  ['Directions', 'maps://?daddr=27%20Juniper%20Ln'],
])('%s opens %s', async (label, expectedUrl) => {
  const { links } = await openDanaCard();

  await press(label);

  expect(links.openedUrls).toEqual([expectedUrl]);
});

test('says so when the phone has no app for a link', async () => {
  const { links } = await openDanaCard();
  links.hasHandlerApp = false;

  await press('Email');

  expect(await screen.findByText('Couldn’t open your email app.')).toBeOnTheScreen();
});

test('the menu opens the transactions of a linked customer', async () => {
  const customers = [buildCustomer({ squareCustomerId: 'SQ_DANA' })];
  await renderApp(await createSyncedServices({ customers }));
  await openCustomer('Dana');
  await press('More actions');

  await press('Square transactions');

  await screen.findByRole('heading', { name: 'Transactions' });
  expect(screen.queryByRole('button', { name: 'New service note' })).toBeNull();
});

async function openDeleteSheet() {
  await press('More actions');
  await press('Delete customer');
  await screen.findByText('Delete Dana Whitfield?');
}

test('names what a deletion removes', async () => {
  await openDanaCard();

  await openDeleteSheet();

  expect(await screen.findByText(/also deletes 2 service notes/)).toBeOnTheScreen();
});

test('returns to the list without the customer after a confirmed deletion', async () => {
  await openDanaCard();
  await openDeleteSheet();

  await press('Delete customer');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('a deletion also closes the job from which the card was opened', async () => {
  await renderAppWithRecords({ customers: [dana], notes: [buildNote(dana, { body: 'Anode' })] });
  await fillField('Search customers and jobs', 'anode');
  await press(/Anode$/);
  await press('Dana Whitfield');
  await openDeleteSheet();

  await press('Delete customer');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

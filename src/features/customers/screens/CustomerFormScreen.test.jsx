import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../../../../tests/support/records';
import {
  fillField,
  openCustomer,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';

const dana = buildCustomer({ phone: '(312) 555-0104', email: 'dana@example.com' });

async function startNewCustomer() {
  const services = await renderAppWithRecords({ customers: [dana] });
  await press('Add customer');
  await fillField('First name', 'Sam');
  return services;
}

test.each([
  ['First name', 'x'.repeat(81), 'Use 80 characters or fewer.'],
  ['Email', 'sam@example', 'Enter an email like name@example.com.'],
])('rejects an invalid %s', async (label, text, message) => {
  await startNewCustomer();

  await fillField(label, text);
  await press('Save customer');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['Phone', '+1 312 555 0104', /^Dana Whitfield has the same phone number/],
  ['Email', 'DANA@example.com', /^Dana Whitfield has the same email/],
])('names the customer with the same %s', async (label, text, message) => {
  await startNewCustomer();

  await fillField(label, text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('saves a customer with a duplicate phone', async () => {
  await startNewCustomer();

  await fillField('Phone', dana.phone);
  await press('Save customer');

  expect(await screen.findByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
});

test('keeps the typed text when leaving is cancelled', async () => {
  await startNewCustomer();

  await press('Close');
  await press('Keep editing');

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Sam');
});

test('returns to the list when the changes are discarded', async () => {
  await startNewCustomer();

  await press('Close');
  await press('Discard changes');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});

test('keeps the form and says why when the disk is full', async () => {
  const { database } = await startNewCustomer();
  await database.execute('PRAGMA max_page_count = 1');

  await fillField('Notes', 'x'.repeat(20_000));
  await press('Save customer');

  expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sam');
});

test('shows an edit on the card', async () => {
  await renderAppWithRecords({ customers: [dana] });
  await openCustomer('Dana');
  await press('Edit customer');

  await fillField('Last name', 'Lee');
  await press('Save customer');

  expect(await screen.findByRole('heading', { name: 'Dana Lee' })).toBeOnTheScreen();
});

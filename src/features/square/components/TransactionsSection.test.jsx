import { screen, waitFor } from '@testing-library/react-native';
import { buildPayment } from '../../../../dev/square/fakeRecords';
import { buildCustomer } from '../../../../tests/support/records';
import {
  createOnboardedServices,
  fillField,
  openCustomer,
  press,
  renderApp,
} from '../../../../tests/support/renderApp';
import { advanceClock, createSyncedServices } from '../../../../tests/support/squareServices';

async function createStaleServices(squareCustomerId = 'SQ_DANA') {
  const services = await createSyncedServices({ customers: [buildCustomer({ squareCustomerId })] });
  advanceClock(services, 16);
  return services;
}

async function openCard(services) {
  await renderApp(services);
  await openCustomer('Dana Whitfield');
}

test('opening a card refreshes a stale cache', async () => {
  const services = await createStaleServices();
  services.square.account.payments.push(
    buildPayment('NEW', 'SQ_DANA', '2027-01-10', 5000, {
      currency: 'JPY',
      tip: 500,
      refunded: 100,
    }),
  );

  await openCard(services);

  expect(await screen.findByText('¥5,500')).toBeOnTheScreen();
  expect(await screen.findByText(/^Last updated 12:16/)).toBeOnTheScreen();
});

test('a server error keeps the cache and offers a retry', async () => {
  const services = await createStaleServices();
  services.square.mode = 'error';
  await openCard(services);
  await screen.findByText(/^Square had a problem/);
  expect(await screen.findByText('$205.00')).toBeOnTheScreen();

  services.square.mode = undefined;
  await press('Try again');

  expect(await screen.findByText(/^Last updated 12:16/)).toBeOnTheScreen();
});

test('a refused refresh keeps the cache and offers to reconnect', async () => {
  const services = await createStaleServices();
  services.square.mode = 'revoked';

  await openCard(services);

  expect(await screen.findByRole('button', { name: 'Reconnect Square' })).toBeOnTheScreen();
  expect(await screen.findByText('$205.00')).toBeOnTheScreen();
});

test('an edit shows on the card while Square does not answer', async () => {
  const services = await createStaleServices();
  services.square.sendRequest = jest.fn(() => new Promise(() => {}));
  await openCard(services);
  await waitFor(() => expect(services.square.sendRequest).toHaveBeenCalled());

  await press('Edit customer');
  await fillField(/^Last name/, 'Wells');
  await press(/^Save/);

  expect(await screen.findByRole('heading', { name: 'Dana Wells' })).toBeOnTheScreen();
});

test('See all lists a payment from before a merge', async () => {
  await openCard(await createStaleServices());

  await press('See all 7 transactions');

  expect(await screen.findByText('Oct 8, 2023')).toBeOnTheScreen();
});

test('an unlinked card says so and makes no request', async () => {
  const services = await createStaleServices(null);

  await openCard(services);

  expect(await screen.findByText('Not linked to Square')).toBeOnTheScreen();
  expect(services.square.requests).toEqual([]);
});

describe('with a restored link and no connection', () => {
  const createServices = () =>
    createOnboardedServices({ customers: [buildCustomer({ squareCustomerId: 'SQ_DANA' })] });

  test('the card shows the link', async () => {
    await openCard(await createServices());

    expect(await screen.findByText('Square linked')).toBeOnTheScreen();
  });

  test('connecting from the card shows the payments', async () => {
    await openCard(await createServices());

    await press('Square is not connected, Connect to see payments');
    await press('Connect Square');
    await screen.findByRole('radio', { name: 'Linked 1' });
    await press('Back');

    expect(await screen.findByText('$865.00')).toBeOnTheScreen();
  });
});

test('a link that the connected account does not know is not shown as unpaid', async () => {
  await openCard(await createStaleServices('SQ_OTHER_MERCHANT'));

  expect(await screen.findByText(/^This customer wasn’t found/)).toBeOnTheScreen();
});

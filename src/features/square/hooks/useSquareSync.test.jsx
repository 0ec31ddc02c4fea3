import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildPayment, buildProfile } from '../../../../dev/square/fakeRecords';
import { buildCustomer } from '../../../../tests/support/records';
import { openCustomer, openTab, press, renderApp } from '../../../../tests/support/renderApp';
import { createSyncedServices } from '../../../../tests/support/squareServices';

const NEW_PAYMENT = buildPayment('NEW', 'SQ_DANA', '2027-01-10', 7700);
const NEW_PROFILE = buildProfile('SQ_NEW', { given_name: 'Ada' });

async function renderLinkedApp() {
  const customers = [buildCustomer({ squareCustomerId: 'SQ_DANA' })];
  return renderApp(await createSyncedServices({ customers }));
}

async function openCard() {
  await openCustomer('Dana Whitfield');
  await screen.findByText('$205.00');
}

async function openTransactions() {
  await openCard();
  await press('See all 7 transactions');
  await screen.findByText('Oct 8, 2023');
}

async function openSquare() {
  await openTab('Settings');
  await press(/^Square/);
  await screen.findByRole('radio', { name: 'Only in Square 8' });
}

// React Native's Jest mock keeps the last mounted control, which belongs to the topmost screen.
const getRefreshProps = () => RefreshControl.latestRef.props;

const pullToRefresh = () => act(async () => void getRefreshProps().onRefresh());

test.each([
  ['the card', openCard],
  ['the Transactions screen', openTransactions],
])('a pull on %s updates a fresh cache', async (_, openScreen) => {
  const { square } = await renderLinkedApp();
  await openScreen();
  square.account.payments.push(NEW_PAYMENT);

  await pullToRefresh();

  expect(await screen.findByText('$77.00')).toBeOnTheScreen();
});

test('a pull on the Square screen updates the customers', async () => {
  const { square } = await renderLinkedApp();
  await openSquare();
  square.account.customers.push(NEW_PROFILE);

  await pullToRefresh();

  expect(await screen.findByRole('radio', { name: 'Only in Square 9' })).toBeOnTheScreen();
});

test('an offline pull stops its indicator', async () => {
  const { square } = await renderLinkedApp();
  await openCard();
  square.mode = 'offline';

  await pullToRefresh();

  await screen.findByText(/^Can’t reach Square/);
  await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
});

test('a pull during the sync of a card still updates the customers', async () => {
  const { square } = await renderLinkedApp();
  await openCard();
  const { sendRequest } = square;
  let endDelay;
  const responseDelay = new Promise(resolve => (endDelay = resolve));
  square.sendRequest = request => responseDelay.then(() => sendRequest(request));
  await pullToRefresh();
  await press('Back');
  await openSquare();
  square.account.customers.push(NEW_PROFILE);

  await pullToRefresh();
  await act(async () => endDelay());

  expect(await screen.findByRole('radio', { name: 'Only in Square 9' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../support/records';
import {
  openCustomer,
  openTab,
  press,
  renderApp,
  renderAppWithRecords,
} from '../support/renderApp';
import { advanceClock, createSyncedServices } from '../support/squareServices';

test('acceptance 11: a confirmed phone match shows its transactions on the card', async () => {
  await renderAppWithRecords({ customers: [buildCustomer({ phone: '(312) 555-0104' })] });
  await openTab('Settings');
  await press(/^Square/);
  await press('Connect Square');
  expect(await screen.findByText('Same phone')).toBeOnTheScreen();

  await press('Confirm Dana Whitfield');
  await screen.findByText('No matches to review');
  await press('Back');
  await openTab('Customers');
  await openCustomer('Dana Whitfield');

  expect(await screen.findByText('Square linked')).toBeOnTheScreen();
  expect(await screen.findByText('$205.00')).toBeOnTheScreen();
  expect(screen.getByText('Jul 2, 2026 · includes $20.00 tip')).toBeOnTheScreen();
  expect(screen.getByText('Partly refunded')).toBeOnTheScreen();
  expect(screen.getByText('$865.00')).toBeOnTheScreen();
});

test('acceptance 12: offline, a linked card shows the cache and its time', async () => {
  const services = await createSyncedServices({
    customers: [buildCustomer({ squareCustomerId: 'SQ_DANA' })],
  });
  advanceClock(services, 60);
  services.square.mode = 'offline';
  await renderApp(services);

  await openCustomer('Dana Whitfield');

  expect(await screen.findByText(/^Can’t reach Square/)).toBeOnTheScreen();
  expect(await screen.findByText('$205.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated 12:00/)).toBeOnTheScreen();
});

test('with Square disconnected the app makes no request', async () => {
  const services = await renderAppWithRecords({
    customers: [buildCustomer({ squareCustomerId: 'SQ_DANA' })],
  });

  await openCustomer('Dana Whitfield');
  await screen.findByRole('button', { name: 'New service note' });
  await press('Back');
  await openTab('Settings');
  await press('Square, Not connected');
  await screen.findByRole('button', { name: 'Connect Square' });

  expect(services.square.requests).toEqual([]);
});

import fs from 'node:fs';
import path from 'node:path';
import { buildCustomer } from '../../../../tests/support/records';
import {
  createConnectedServices,
  createSyncedServices,
  syncEverything,
} from '../../../../tests/support/squareServices';
import { createDataDirectory, createTestServices } from '../../../../tests/support/testServices';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { getSquarePaymentSummary } from '../../../database/repositories/squarePaymentRepository';
import { connectSquare, discardOrphanTokens, disconnectSquare, getConnection } from './connection';

const countPayments = async ({ database }) =>
  (await getSquarePaymentSummary(database, 'SQ_DANA')).paymentCount;

test('disconnecting removes the tokens and payments, and keeps the customers', async () => {
  const dana = buildCustomer({ squareCustomerId: 'SQ_DANA' });
  const services = await createSyncedServices({ customers: [dana] });

  await disconnectSquare(services);

  expect(services.secureStore.values.size).toBe(0);
  expect(await countPayments(services)).toBe(0);
  expect(await getCustomer(services.database, dana.id)).toMatchObject(dana);
});

test.each([
  ['MERCHANT_FAKE', 7],
  ['MERCHANT_OTHER', 0],
])('signing in again as %s leaves %i cached payments', async (merchantId, expectedCount) => {
  const services = await createSyncedServices();
  services.square.account.merchantId = merchantId;

  await connectSquare(services);

  expect(await countPayments(services)).toBe(expectedCount);
});

test('a failed authorization requests no token', async () => {
  const services = await createTestServices();
  services.square.authorize = async () => ({ outcome: 'failed' });

  await expect(connectSquare(services)).rejects.toMatchObject({ code: 'SQUARE_SIGN_IN_FAILED' });

  expect(services.square.requests).toEqual([]);
});

test('discards the tokens of an earlier install', async () => {
  const { secureStore } = await createConnectedServices();

  await discardOrphanTokens({ ...(await createTestServices()), secureStore });

  expect(secureStore.values.size).toBe(0);
});

test('keeps the tokens of the current install', async () => {
  const services = await createConnectedServices();

  await discardOrphanTokens(services);

  expect(services.secureStore.values.size).toBe(1);
});

test('requires a reconnect when the secure store has lost the tokens', async () => {
  const services = await createConnectedServices();
  services.secureStore.values.clear();

  await syncEverything(services);

  expect((await getConnection(services)).status).toBe('reconnectRequired');
});

test('writes no token to the database file', async () => {
  const dataDirectory = createDataDirectory();
  const services = await createTestServices(dataDirectory);
  await connectSquare(services);
  await syncEverything(services);
  await services.database.close();

  const content = fs.readFileSync(path.join(dataDirectory, 'vanbook.db'), 'latin1');

  expect(content).toContain('MERCHANT_FAKE');
  expect(content).not.toMatch(/fake-(access|refresh)/);
});

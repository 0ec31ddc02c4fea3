import { buildPayment, buildProfile } from '../../../../dev/square/fakeRecords';
import { buildCustomer } from '../../../../tests/support/records';
import {
  advanceClock,
  createConnectedServices,
  createSyncedServices,
  syncEverything,
} from '../../../../tests/support/squareServices';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { listSquareBackupRecords } from '../../../database/repositories/squareBackupRepository';
import { insertSquareSkip } from '../../../database/repositories/squareLinkRepository';
import { getSquareListCounts } from '../../../database/repositories/squareMatchRepository';
import { getSquarePaymentSummary } from '../../../database/repositories/squarePaymentRepository';
import { syncSquare } from './syncSquare';

const dana = buildCustomer({ squareCustomerId: 'A' });

function createServicesWithTwoProfiles() {
  const account = {
    customers: [buildProfile('A', { given_name: 'Dana' }), buildProfile('B', { given_name: 'D.' })],
    payments: [buildPayment('1', 'A', '2026-05-01', 100), buildPayment('2', 'B', '2026-06-01', 20)],
  };
  return createSyncedServices({ customers: [dana], account });
}

function mergeProfiles({ square: { account } }, previousIds, newId) {
  account.customers = [buildProfile(newId, { given_name: 'Dana' })];
  account.mergedIds = Object.fromEntries(previousIds.map(id => [id, newId]));
}

async function getPaidMinor({ database }) {
  const { squareCustomerId } = await getCustomer(database, dana.id);
  return (await getSquarePaymentSummary(database, squareCustomerId)).totals[0]?.paidMinor;
}

async function syncAndListTotals(paymentOptions) {
  const payments = paymentOptions.map((options, index) =>
    buildPayment(`P${index}`, 'A', '2026-05-01', 100, options),
  );
  const { database } = await createSyncedServices({ account: { payments } });
  return (await getSquarePaymentSummary(database, 'A')).totals;
}

describe('payments', () => {
  test.each([
    [15, false],
    [16, true],
    [-60, true],
  ])('at a cache age of %i minutes, sending requests is %s', async (minuteCount, isExpected) => {
    const services = await createSyncedServices();
    advanceClock(services, minuteCount);

    await syncSquare(services);

    expect(services.square.requests.length > 0).toBe(isExpected);
  });

  test('a second sync asks only for payments updated since a day before the first', async () => {
    const services = await createSyncedServices();
    const expectedTime = new Date(services.clock.getNow() - 24 * 3600_000).toISOString();
    advanceClock(services, 60);

    await syncSquare(services);

    expect(
      services.square.requests.map(({ url, params }) => [url, params?.updated_at_begin_time]),
    ).toEqual([
      ['/v2/locations', undefined],
      ['/v2/payments', expectedTime],
      ['/v2/payments', expectedTime],
    ]);
  });

  test.each([
    ['a later refund', 0, { refunded_money: { amount: 30, currency: 'USD' } }, 70],
    ['a customer id that arrives later', 1, { customer_id: 'A' }, 120],
  ])('applies %s to an old payment', async (_, index, changes, expectedPaidMinor) => {
    const services = await createServicesWithTwoProfiles();
    Object.assign(services.square.account.payments[index], changes, {
      updated_at: '2027-01-10T12:00:00Z',
    });

    await syncEverything(services);

    expect(await getPaidMinor(services)).toBe(expectedPaidMinor);
  });

  test.each([
    ['a tip', { tip: 15 }, 115],
    ['a partial refund', { tip: 15, refunded: 40 }, 75],
    ['a full refund with its tip', { tip: 15, refunded: 115 }, 0],
    ['no total_money', { tip: 15, total_money: undefined }, 115],
    ['status FAILED', { status: 'FAILED' }, 0],
    ['status CANCELED', { status: 'CANCELED', tip: 15 }, 0],
    ['status APPROVED', { status: 'APPROVED' }, 0],
    ['status PENDING', { status: 'PENDING' }, 0],
  ])('totals a payment of 100 with %s', async (_, options, paidMinor) => {
    expect(await syncAndListTotals([options])).toEqual([{ currency: 'USD', paidMinor }]);
  });

  test('totals each currency separately', async () => {
    expect(await syncAndListTotals([{}, { currency: 'CAD' }, {}])).toEqual([
      { currency: 'USD', paidMinor: 200 },
      { currency: 'CAD', paidMinor: 100 },
    ]);
  });
});

describe('customers', () => {
  test('a merge keeps the link and both histories', async () => {
    const services = await createServicesWithTwoProfiles();
    mergeProfiles(services, ['A', 'B'], 'C');

    await syncEverything(services);

    expect(await getPaidMinor(services)).toBe(120);
    expect(await getSquareListCounts(services.database)).toMatchObject({ linked: 1, unmatched: 0 });
  });

  test('a second merge keeps the history from before the first', async () => {
    const services = await createServicesWithTwoProfiles();
    mergeProfiles(services, ['A', 'B'], 'C');
    await syncEverything(services);
    mergeProfiles(services, ['A', 'B', 'C'], 'D');

    await syncEverything(services);

    expect(await getPaidMinor(services)).toBe(120);
  });

  test('a payment sync alone follows a merge when the new id pays', async () => {
    const services = await createServicesWithTwoProfiles();
    mergeProfiles(services, ['A', 'B'], 'C');
    services.square.account.payments.push(buildPayment('3', 'C', '2027-01-10', 3));

    await syncSquare(services, { isForced: true });

    expect(await getPaidMinor(services)).toBe(123);
  });

  test('a failed merge lookup resumes although the payments are fresh', async () => {
    const services = await createConnectedServices();
    const { sendRequest } = services.square;
    services.square.sendRequest = request =>
      request.url.startsWith('/v2/customers/') ? { status: 500 } : sendRequest(request);
    await expect(syncSquare(services)).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });
    services.square.sendRequest = sendRequest;

    await syncSquare(services);

    expect((await getSquarePaymentSummary(services.database, 'SQ_DANA')).paymentCount).toBe(7);
  });

  test('a merge of two skipped profiles stays skipped', async () => {
    const services = await createServicesWithTwoProfiles();
    await insertSquareSkip(services.database, 'A');
    await insertSquareSkip(services.database, 'B');
    mergeProfiles(services, ['A', 'B'], 'C');

    await syncEverything(services);

    expect((await listSquareBackupRecords(services.database)).squareSkips).toEqual([
      { squareCustomerId: 'C' },
    ]);
  });

  test('a profile deleted in Square keeps its history and is looked up once', async () => {
    const services = await createServicesWithTwoProfiles();
    services.square.account.customers.shift();

    await syncEverything(services);
    await syncEverything(services);

    expect(await getPaidMinor(services)).toBe(100);
    expect(services.square.requests.filter(({ url }) => url === '/v2/customers/A')).toHaveLength(1);
  });

  test('an edit in Square reaches the matches', async () => {
    const services = await createSyncedServices({
      customers: [buildCustomer({ email: 'new@example.com' })],
    });
    Object.assign(services.square.account.customers[0], {
      email_address: 'new@example.com',
      updated_at: '2027-01-10T12:00:00Z',
    });

    await syncEverything(services);

    expect((await getSquareListCounts(services.database)).matches).toBe(1);
  });
});

/** @jest-environment node */
import { buildErrorResponse } from '../../../../dev/square/fakeEndpoints';
import { buildPayment } from '../../../../dev/square/fakeRecords';
import { serveSquareOverHttp } from '../../../../tests/support/squareServer';
import { createConnectedServices, syncEverything } from '../../../../tests/support/squareServices';
import { getSquareListCounts } from '../../../database/repositories/squareMatchRepository';
import { getSquarePaymentSummary } from '../../../database/repositories/squarePaymentRepository';
import { connectSquare, disconnectSquare, getConnection } from '../operations/connection';
import { getSquareClient } from './squareClient';

const SERVER_ERROR = buildErrorResponse(500, 'API_ERROR', 'INTERNAL_SERVER_ERROR');
const RATE_LIMITED = buildErrorResponse(429, 'RATE_LIMIT_ERROR', 'RATE_LIMITED');

const isTokenRequest = request => request.url === '/oauth2/token';

async function startServer(account, options) {
  const services = await createConnectedServices({ account });
  const server = await serveSquareOverHttp(services, options);
  return { services, server, client: getSquareClient(services) };
}

async function syncAndSummarize(payments) {
  const { services } = await startServer({ payments, pageSize: 2 });
  await syncEverything(services);
  return getSquarePaymentSummary(services.database, 'SQ_DANA');
}

describe('reading over HTTP', () => {
  test('follows every page of customers', async () => {
    const { services } = await startServer({ pageSize: 2 });

    await syncEverything(services);

    const { unmatched } = await getSquareListCounts(services.database);
    expect(unmatched).toBe(services.square.account.customers.length);
  });

  test('follows every page of payments', async () => {
    const payments = ['A', 'B', 'C', 'D', 'E'].map(id =>
      buildPayment(id, 'SQ_DANA', '2026-12-01', 100),
    );

    expect(await syncAndSummarize(payments)).toMatchObject({ paymentCount: 5 });
  });

  test.each([
    ['at a second location', '2026-12-01', { location_id: 'LOCATION_VAN' }, 'USD'],
    ['three years old', '2024-01-10', {}, 'USD'],
    ['in JPY', '2026-12-01', { currency: 'JPY' }, 'JPY'],
  ])('caches a payment %s', async (_, date, options, currency) => {
    const { totals } = await syncAndSummarize([buildPayment('A', 'SQ_DANA', date, 5000, options)]);

    expect(totals).toEqual([{ currency, paidMinor: 5000 }]);
  });

  test.each(['/v2/customers', '/v2/locations', '/v2/payments'])(
    'reads {} from %s as an empty list',
    async url => {
      const { services, server } = await startServer();
      server.intercept = request => (request.url === url ? { status: 200, data: {} } : undefined);

      await syncEverything(services);

      expect((await getConnection(services)).lastSyncAt).not.toBeNull();
    },
  );

  test('rejects a body that is not a JSON object', async () => {
    const { server, client } = await startServer();
    server.intercept = () => ({ status: 200, data: '<html>' });

    await expect(client.listLocations()).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });
  });

  test('leaves lastSyncAt unset after a failure on page two', async () => {
    const { services, server } = await startServer({ pageSize: 2 });
    server.intercept = ({ url, params }) =>
      url === '/v2/payments' && params.cursor ? SERVER_ERROR : undefined;

    await expect(syncEverything(services)).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });

    expect((await getConnection(services)).lastSyncAt).toBeNull();
  });

  test('retries after status 429', async () => {
    const { server, client } = await startServer();
    server.intercept = () => (server.requests.length === 1 ? RATE_LIMITED : undefined);

    expect(await client.listLocations()).toHaveLength(2);
  });

  test('stops after three retries of status 429', async () => {
    const { server, client } = await startServer();
    server.intercept = () => RATE_LIMITED;

    await expect(client.listLocations()).rejects.toMatchObject({ code: 'SQUARE_RATE_LIMITED' });
    expect(server.requests).toHaveLength(4);
  });

  test('reports a timeout as unreachable, without the token', async () => {
    const { server, client } = await startServer({}, { timeoutMs: 50 });
    server.intercept = () => new Promise(() => {});

    const error = await client.listLocations().catch(rejection => rejection);

    expect(error.code).toBe('SQUARE_UNREACHABLE');
    expect(JSON.stringify([error, error.message, error.cause])).not.toContain('fake-access');
  });

  test('sends only GET requests, except to the token endpoint', async () => {
    const { services, server } = await startServer();
    services.square.mode = 'expired';

    await connectSquare(services);
    await syncEverything(services);
    await disconnectSquare(services);

    const writes = server.requests.filter(request => request.method !== 'GET');
    expect(writes.map(request => request.url)).toEqual(['/oauth2/token', '/oauth2/token']);
  });
});

describe('tokens over HTTP', () => {
  test('exchanges the code with the verifier and no secret', async () => {
    const { services, server } = await startServer();

    await connectSquare(services);

    expect(server.requests[0].headers['square-version']).toBe('2026-12-16');
    expect(server.requests[0].data).toEqual({
      client_id: 'fake-client-id',
      grant_type: 'authorization_code',
      code: 'fake-code',
      code_verifier: 'fake-code-verifier',
      redirect_uri: 'https://vanbook.example/square',
    });
  });

  test('shares one refresh among concurrent 401 responses', async () => {
    const { services, server, client } = await startServer();
    services.square.mode = 'expired';

    await Promise.all([client.listLocations(), client.listLocations(), client.listLocations()]);

    expect(server.requests.filter(isTokenRequest)).toHaveLength(1);
  });

  test('retries once, and uses the rotated refresh token the next time', async () => {
    const { server, client } = await startServer();
    server.intercept = request => (isTokenRequest(request) ? undefined : { status: 401, data: {} });

    await expect(client.listLocations()).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });
    await expect(client.listLocations()).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });

    expect(server.requests.map(request => request.method).join()).toBe('GET,POST,GET,GET,POST,GET');
  });

  test.each([400, 401])('requires a reconnect when the refresh gets status %i', async status => {
    const { services, server } = await startServer();
    services.square.mode = 'expired';
    server.intercept = request =>
      isTokenRequest(request) ? { status, data: { message: 'Not Authorized' } } : undefined;

    await syncEverything(services);

    expect((await getConnection(services)).status).toBe('reconnectRequired');
  });

  test('keeps the connection after status 500 during a refresh', async () => {
    const { services, server } = await startServer();
    services.square.mode = 'expired';
    server.intercept = request => (isTokenRequest(request) ? SERVER_ERROR : undefined);
    await expect(syncEverything(services)).rejects.toMatchObject({ code: 'SQUARE_REQUEST_FAILED' });

    server.intercept = () => undefined;
    await syncEverything(services);

    expect(await getConnection(services)).toMatchObject({
      status: 'connected',
      lastSyncAt: expect.any(String),
    });
  });

  test('stores no tokens from a refresh that ends after a disconnect', async () => {
    const { services, server } = await startServer();
    services.square.mode = 'expired';
    server.intercept = request =>
      isTokenRequest(request) ? disconnectSquare(services) : undefined;

    await syncEverything(services);

    expect(services.secureStore.values.size).toBe(0);
  });

  test('stores no tokens from a sign-in that ends after a disconnect', async () => {
    const { services, server } = await startServer();
    server.intercept = () => disconnectSquare(services);

    await expect(connectSquare(services)).rejects.toMatchObject({ code: 'SQUARE_SUPERSEDED' });

    expect(services.secureStore.values.size).toBe(0);
  });

  test('does not retry status 429 after a disconnect', async () => {
    const { services, server, client } = await startServer();
    server.intercept = () => disconnectSquare(services).then(() => RATE_LIMITED);

    await expect(client.listLocations()).rejects.toThrow();

    expect(server.requests).toHaveLength(1);
  });
});

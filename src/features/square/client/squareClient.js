import { createTokenManager } from './createTokenManager';
import { getResponseBody, sendWithBackoff } from './squareRequests';

const PAGE_LIMIT = 100;
// Without begin_time Square lists only the last year. This date precedes Square's founding.
const EARLIEST_PAYMENT_TIME = '2009-01-01T00:00:00Z';

function createSquareClient(services) {
  const tokenManager = createTokenManager(services);

  /** Resolves with the response. Status 401 causes one refresh and one retry. */
  async function sendGetRequest(url, params) {
    let accessToken;
    async function buildRequest() {
      accessToken = await tokenManager.getAccessToken();
      return { method: 'GET', url, params, headers: { Authorization: `Bearer ${accessToken}` } };
    }
    const response = await sendWithBackoff(services.square, buildRequest);
    if (response.status !== 401) {
      return response;
    }
    await tokenManager.refreshAccessToken(accessToken);
    return sendWithBackoff(services.square, buildRequest);
  }

  async function forEachPage(url, params, onPage) {
    let cursor;
    do {
      const response = await sendGetRequest(url, { ...params, limit: PAGE_LIMIT, cursor });
      const body = getResponseBody(response, url);
      await onPage(body);
      cursor = body.cursor;
    } while (cursor);
  }

  return {
    exchangeCode: tokenManager.exchangeCode,
    deleteTokens: tokenManager.deleteTokens,

    /** Awaits `onPage(customers)` for each page. */
    listCustomers: onPage =>
      forEachPage('/v2/customers', { sort_field: 'CREATED_AT' }, body =>
        onPage(body.customers ?? []),
      ),

    /** Resolves with the id that `customerId` has after any merges, or null when it is deleted. */
    async getCurrentCustomerId(customerId) {
      const url = `/v2/customers/${encodeURIComponent(customerId)}`;
      const response = await sendGetRequest(url);
      // Status 400 means a malformed id, which an imported file can supply.
      const isUnknown = response.status === 404 || response.status === 400;
      return isUnknown ? null : getResponseBody(response, url).customer.id;
    },

    async listLocations() {
      const url = '/v2/locations';
      return getResponseBody(await sendGetRequest(url), url).locations ?? [];
    },

    /** Awaits `onPage(payments)` for each page. `updatedSince` is an optional ISO timestamp. */
    listPayments({ locationId, updatedSince }, onPage) {
      const params = {
        location_id: locationId,
        begin_time: EARLIEST_PAYMENT_TIME,
        updated_at_begin_time: updatedSince,
        sort_field: 'UPDATED_AT',
        sort_order: 'ASC',
      };
      return forEachPage('/v2/payments', params, body => onPage(body.payments ?? []));
    },
  };
}

const clientsBySecureStore = new WeakMap();

/** Returns the read-only client. There is one per secure store, so that refreshes are shared. */
export function getSquareClient(services) {
  if (!clientsBySecureStore.has(services.secureStore)) {
    clientsBySecureStore.set(services.secureStore, createSquareClient(services));
  }
  return clientsBySecureStore.get(services.secureStore);
}

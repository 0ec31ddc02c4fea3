const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const CUSTOMER_URL_PREFIX = '/v2/customers/';

export function buildErrorResponse(status, category, code) {
  return { status, data: { errors: [{ category, code }] } };
}

/** Like Square, omits an empty list and the cursor of the last page. */
function buildPageResponse(listName, records, { cursor }, pageSize) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + pageSize;
  const data = {
    ...(records.length > 0 && { [listName]: records.slice(startIndex, endIndex) }),
    ...(endIndex < records.length && { cursor: String(endIndex) }),
  };
  return { status: 200, data };
}

/** Like Square, defaults to the main location and the last year. UTC timestamps compare as text. */
function filterPayments({ locations, payments }, params) {
  const locationId = params.location_id ?? locations[0].id;
  const createdSince = params.begin_time ?? new Date(Date.now() - YEAR_MS).toISOString();
  const updatedSince = params.updated_at_begin_time ?? '';
  return payments.filter(
    payment =>
      payment.location_id === locationId &&
      payment.created_at >= createdSince &&
      payment.updated_at >= updatedSince,
  );
}

/** Returns Square's response to an authorized GET request, from the records in `account`. */
export function handleGetRequest(account, { url, params = {} }) {
  if (url === '/v2/locations') {
    return { status: 200, data: { locations: account.locations } };
  }
  if (url === '/v2/customers') {
    return buildPageResponse('customers', account.customers, params, account.pageSize);
  }
  if (url === '/v2/payments') {
    return buildPageResponse('payments', filterPayments(account, params), params, account.pageSize);
  }
  const requestedId = decodeURIComponent(url.slice(CUSTOMER_URL_PREFIX.length));
  const currentId = account.mergedIds[requestedId] ?? requestedId;
  const customer = account.customers.find(profile => profile.id === currentId);
  return customer
    ? { status: 200, data: { customer } }
    : buildErrorResponse(404, 'INVALID_REQUEST_ERROR', 'NOT_FOUND');
}

import { create as createAxios } from 'axios';

const SQUARE_VERSION = '2026-12-16';
const REQUEST_TIMEOUT_MS = 15_000;

/** Returns the `sendRequest` of a SquareService. */
export function createSquareTransport(baseUrl, timeoutMs = REQUEST_TIMEOUT_MS) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: { 'Square-Version': SQUARE_VERSION },
    validateStatus: () => true,
  });
  return request => httpClient.request(request);
}

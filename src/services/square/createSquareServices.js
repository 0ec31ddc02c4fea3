import { createSquareTransport } from './createSquareTransport';
import { requestAuthorization } from './requestAuthorization';

/**
 * @typedef {object} SquareService
 * @property {string} clientId
 * @property {string} redirectUrl
 * @property {() => Promise<{ outcome: string, code?: string, codeVerifier?: string }>} authorize
 *   Signs in through the system browser. `outcome` is 'granted', 'denied', 'cancelled' or 'failed'.
 * @property {(request: object) => Promise<{ status: number, data: * }>} sendRequest Sends
 *   `{ method, url, params, data, headers }`. Rejects only when no response arrives.
 */

const BASE_URLS_BY_ENVIRONMENT = new Map([
  ['production', 'https://connect.squareup.com'],
  ['sandbox', 'https://connect.squareupsandbox.com'],
]);

/** Returns `{ square }`: a SquareService, or null when a build setting is missing or invalid. */
export function createSquareServices() {
  const clientId = process.env.EXPO_PUBLIC_SQUARE_CLIENT_ID;
  const redirectUrl = process.env.EXPO_PUBLIC_SQUARE_REDIRECT_URL;
  const baseUrl = BASE_URLS_BY_ENVIRONMENT.get(process.env.EXPO_PUBLIC_SQUARE_ENVIRONMENT);
  if (!clientId || !baseUrl || !redirectUrl?.startsWith('https://')) {
    return { square: null };
  }
  return {
    square: {
      clientId,
      redirectUrl,
      authorize: () => requestAuthorization({ baseUrl, clientId, redirectUrl }),
      sendRequest: createSquareTransport(baseUrl),
    },
  };
}

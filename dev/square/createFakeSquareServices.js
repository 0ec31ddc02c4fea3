import { sleep } from '../../src/utils/async';
import { buildErrorResponse, handleGetRequest } from './fakeEndpoints';
import { buildFakeAccount } from './fakeRecords';

const SLOW_DELAY_MS = 2000;
const ACCESS_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const UNAUTHORIZED_RESPONSE = buildErrorResponse(401, 'AUTHENTICATION_ERROR', 'UNAUTHORIZED');

/**
 * Returns a SquareService that answers the app's real client in memory. Tests change its `mode`
 * and `account`, and read its `requests`. docs/square.md lists the modes.
 */
export function createFakeSquareServices({ mode } = {}) {
  const usedRefreshTokens = new Set();
  // Starts at the time, so that tokens stored before a reload are not issued again.
  let tokenNumber = Date.now();
  let hasRefusedRefresh = false;

  function handleTokenRequest({ grant_type: grantType, refresh_token: refreshToken }) {
    if (grantType === 'refresh_token') {
      if (square.mode === 'revoked' || usedRefreshTokens.has(refreshToken)) {
        hasRefusedRefresh = true;
        return UNAUTHORIZED_RESPONSE;
      }
      usedRefreshTokens.add(refreshToken);
    } else if (hasRefusedRefresh) {
      // Signing in again ends the 'revoked' mode.
      hasRefusedRefresh = false;
      square.mode = undefined;
    }
    tokenNumber += 1;
    const data = {
      access_token: `fake-access-${grantType}-${tokenNumber}`,
      refresh_token: `fake-refresh-${tokenNumber}`,
      expires_at: new Date(Date.now() + ACCESS_TOKEN_LIFETIME_MS).toISOString(),
      merchant_id: square.account.merchantId,
    };
    return { status: 200, data };
  }

  function isAuthorized({ Authorization: authorization = '' }) {
    const acceptedPrefix = square.mode === 'expired' ? 'fake-access-refresh_token' : 'fake-access';
    return square.mode !== 'revoked' && authorization.startsWith(`Bearer ${acceptedPrefix}`);
  }

  const waitIfSlow = () => square.mode === 'slow' && sleep(SLOW_DELAY_MS);

  const square = {
    mode,
    account: buildFakeAccount(),
    requests: [],
    clientId: 'fake-client-id',
    redirectUrl: 'https://vanbook.example/square',

    async authorize() {
      await waitIfSlow();
      return ['cancelled', 'denied'].includes(square.mode)
        ? { outcome: square.mode }
        : { outcome: 'granted', code: 'fake-code', codeVerifier: 'fake-code-verifier' };
    },

    async sendRequest(request) {
      square.requests.push(request);
      await waitIfSlow();
      if (square.mode === 'offline') {
        throw new Error('Network Error');
      }
      if (request.url === '/oauth2/token') {
        return handleTokenRequest(request.data);
      }
      if (square.mode === 'error') {
        return buildErrorResponse(500, 'API_ERROR', 'INTERNAL_SERVER_ERROR');
      }
      return isAuthorized(request.headers)
        ? handleGetRequest(square.account, request)
        : UNAUTHORIZED_RESPONSE;
    },
  };
  return { square: mode === 'unconfigured' ? null : square };
}

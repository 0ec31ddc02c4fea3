import { createSquareError } from './squareErrors';
import { getResponseBody, sendWithBackoff } from './squareRequests';

const TOKENS_KEY = 'squareTokens';
const TOKEN_URL = '/oauth2/token';

/** Obtains, stores and refreshes the OAuth tokens. They exist only in the secure store. */
export function createTokenManager({ square, secureStore }) {
  let pendingRefresh = null;
  // Incremented by sign-in and sign-out, so that a request that began earlier stores nothing.
  let sessionNumber = 0;

  function assertSession(expectedSessionNumber) {
    if (sessionNumber !== expectedSessionNumber) {
      throw createSquareError('SQUARE_SUPERSEDED', `The session ended during POST ${TOKEN_URL}`);
    }
  }

  /** Resolves with the new tokens, or with null when Square refuses `grant`. */
  async function requestTokens(grant, initialSessionNumber) {
    const response = await sendWithBackoff(square, () => {
      assertSession(initialSessionNumber);
      return { method: 'POST', url: TOKEN_URL, data: { client_id: square.clientId, ...grant } };
    });
    assertSession(initialSessionNumber);
    if (response.status === 400 || response.status === 401) {
      return null;
    }
    const body = getResponseBody(response, TOKEN_URL);
    return {
      merchantId: body.merchant_id,
      accessToken: body.access_token,
      refreshToken: body.refresh_token,
      expiresAt: body.expires_at,
    };
  }

  async function readTokens() {
    const json = await secureStore.getItem(TOKENS_KEY);
    if (!json) {
      throw createSquareError('SQUARE_RECONNECT_REQUIRED', `${TOKENS_KEY} is not stored`);
    }
    return JSON.parse(json);
  }

  // One value holds the pair, so that a crash cannot store half of it.
  const writeTokens = tokens => secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));

  async function deleteTokens() {
    sessionNumber += 1;
    await secureStore.deleteItem(TOKENS_KEY);
  }

  async function replaceAccessToken(rejectedAccessToken) {
    const initialSessionNumber = sessionNumber;
    const { accessToken, refreshToken } = await readTokens();
    if (accessToken !== rejectedAccessToken) {
      return;
    }
    const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
    const tokens = await requestTokens(grant, initialSessionNumber);
    if (!tokens) {
      await deleteTokens();
      throw createSquareError('SQUARE_RECONNECT_REQUIRED', `${TOKEN_URL} refused refresh_token`);
    }
    await writeTokens(tokens);
  }

  return {
    deleteTokens,

    getAccessToken: async () => (await readTokens()).accessToken,

    /** Stores the tokens for an authorization `code`, and resolves with the merchant id. */
    async exchangeCode({ code, codeVerifier }) {
      const grant = {
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        redirect_uri: square.redirectUrl,
      };
      const tokens = await requestTokens(grant, sessionNumber);
      if (!tokens) {
        throw createSquareError('SQUARE_SIGN_IN_FAILED', `${TOKEN_URL} refused the code`);
      }
      sessionNumber += 1;
      await writeTokens(tokens);
      return tokens.merchantId;
    },

    /** A refresh token works once, so concurrent callers share one refresh. */
    refreshAccessToken(rejectedAccessToken) {
      pendingRefresh ??= replaceAccessToken(rejectedAccessToken).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
  };
}

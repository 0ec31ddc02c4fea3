import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { sleep } from '../../utils/async';

// Square accepts only an HTTPS redirect URL. The page hosted there forwards to this one.
const APP_RETURN_URL = 'vanbook://square-auth';
const SCOPES = ['CUSTOMERS_READ', 'PAYMENTS_READ', 'MERCHANT_PROFILE_READ'];
const LATE_LINK_TIMEOUT_MS = 750;

/** Resolves with the URL that returned to the app, or with undefined when the browser closed. */
async function openSignInPage(authorizationUrl) {
  let subscription;
  const linkedUrl = new Promise(resolve => {
    subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(APP_RETURN_URL)) {
        resolve(url);
      }
    });
  });
  try {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, APP_RETURN_URL);
    // Android reports 'dismiss' when the app becomes active before the link event arrives.
    return result.type === 'dismiss'
      ? await Promise.race([linkedUrl, sleep(LATE_LINK_TIMEOUT_MS)])
      : result.url;
  } finally {
    subscription.remove();
  }
}

/** The `authorize` of a SquareService: the authorization code flow with PKCE. */
export async function requestAuthorization({ baseUrl, clientId, redirectUrl }) {
  const request = new AuthRequest({
    clientId,
    redirectUri: redirectUrl,
    scopes: SCOPES,
    extraParams: { session: 'false' },
  });
  const returnUrl = await openSignInPage(
    await request.makeAuthUrlAsync({ authorizationEndpoint: `${baseUrl}/oauth2/authorize` }),
  );
  if (!returnUrl) {
    return { outcome: 'cancelled' };
  }
  // parseReturnUrl reports an error when the returned state differs from the request's.
  const { error, params } = request.parseReturnUrl(returnUrl);
  if (error || !params.code) {
    return { outcome: error?.code === 'access_denied' ? 'denied' : 'failed' };
  }
  return { outcome: 'granted', code: params.code, codeVerifier: request.codeVerifier };
}

import { createHash } from 'node:crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { createSquareServices } from './createSquareServices';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: array => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const SETTINGS = {
  EXPO_PUBLIC_SQUARE_CLIENT_ID: 'client-id',
  EXPO_PUBLIC_SQUARE_REDIRECT_URL: 'https://vanbook.example/square',
  EXPO_PUBLIC_SQUARE_ENVIRONMENT: 'sandbox',
};

function createSquare(overrides) {
  Object.assign(process.env, SETTINGS, overrides);
  return createSquareServices().square;
}

/** Authorizes with a browser that resolves with `getResult(state)`. */
function authorizeWith(getResult) {
  WebBrowser.openAuthSessionAsync.mockImplementation(async url =>
    getResult(new URL(url).searchParams.get('state')),
  );
  return createSquare().authorize();
}

const buildRedirect = query => ({ type: 'success', url: `vanbook://square-auth?${query}#_=_` });

test.each([
  { EXPO_PUBLIC_SQUARE_CLIENT_ID: '' },
  { EXPO_PUBLIC_SQUARE_REDIRECT_URL: 'http://vanbook.example/square' },
  { EXPO_PUBLIC_SQUARE_ENVIRONMENT: 'staging' },
])('is not set up with %j', overrides => {
  expect(createSquare(overrides)).toBeNull();
});

test('requests read-only scopes with the challenge of the returned verifier', async () => {
  const { code, codeVerifier } = await authorizeWith(state =>
    buildRedirect(`code=abc&state=${state}`),
  );

  const [authorizationUrl, returnUrl] = WebBrowser.openAuthSessionAsync.mock.lastCall;
  const [endpoint, query] = authorizationUrl.split('?');
  expect([code, endpoint, returnUrl]).toEqual([
    'abc',
    'https://connect.squareupsandbox.com/oauth2/authorize',
    'vanbook://square-auth',
  ]);
  expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
    client_id: 'client-id',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: 'https://vanbook.example/square',
    response_type: 'code',
    scope: 'CUSTOMERS_READ PAYMENTS_READ MERCHANT_PROFILE_READ',
    session: 'false',
    state: expect.any(String),
  });
});

test.each([
  ['a wrong state', () => buildRedirect('code=abc&state=wrong'), 'failed'],
  ['a missing code', state => buildRedirect(`state=${state}`), 'failed'],
  ['a denial', state => buildRedirect(`error=access_denied&state=${state}`), 'denied'],
  ['a cancelled session', () => ({ type: 'cancel' }), 'cancelled'],
  ['a dismissed browser', () => ({ type: 'dismiss' }), 'cancelled'],
])('reports %s', async (_, getResult, outcome) => {
  expect(await authorizeWith(getResult)).toEqual({ outcome });
});

test('accepts a link event that arrives after Android reports a dismissal', async () => {
  const result = await authorizeWith(state => {
    const [, onLink] = Linking.addEventListener.mock.lastCall;
    setTimeout(() => onLink(buildRedirect(`code=abc&state=${state}`)), 0);
    return { type: 'dismiss' };
  });

  expect(result).toMatchObject({ outcome: 'granted', code: 'abc' });
});

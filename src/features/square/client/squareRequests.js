import { sleep } from '../../../utils/async';
import { createSquareError } from './squareErrors';

const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const INITIAL_BACKOFF_MS = 500;

async function sendOnce(square, request) {
  try {
    return await square.sendRequest(request);
  } catch (error) {
    // The axios error holds the request with its tokens, so it is not attached as the cause.
    throw createSquareError('SQUARE_UNREACHABLE', `${request.url} failed: ${error.message}`);
  }
}

/**
 * Resolves with the response. Retries status 429 with exponential backoff and jitter.
 * `buildRequest` runs before each attempt, and throws to stop the retries after a disconnect.
 */
export async function sendWithBackoff(square, buildRequest) {
  for (let retryCount = 0; ; retryCount += 1) {
    const response = await sendOnce(square, await buildRequest());
    if (response.status !== 429 || retryCount === MAX_RATE_LIMIT_RETRY_COUNT) {
      return response;
    }
    await sleep(INITIAL_BACKOFF_MS * 2 ** retryCount * (0.5 + Math.random()));
  }
}

/** Returns the JSON body of a successful response from `url`, and throws for any other. */
export function getResponseBody({ status, data }, url) {
  if (status === 200 && data && typeof data === 'object') {
    return data;
  }
  throw createSquareError(
    status === 429 ? 'SQUARE_RATE_LIMITED' : 'SQUARE_REQUEST_FAILED',
    `${url} returned status ${status} with error code ${data?.errors?.[0]?.code ?? 'none'}`,
  );
}

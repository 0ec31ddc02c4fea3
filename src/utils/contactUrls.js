import { getDialableNumber } from './phone';

/** `platform` is 'ios' or 'android', which separate the body differently. */
export function buildTextUrl(phone, body, platform) {
  const url = `sms:${getDialableNumber(phone)}`;
  return body ? `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}` : url;
}

export function buildEmailUrl(email) {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

export function buildDirectionsUrl(address, platform) {
  const query = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return platform === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}

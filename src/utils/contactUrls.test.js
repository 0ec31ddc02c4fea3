import { buildDirectionsUrl, buildEmailUrl, buildTextUrl } from './contactUrls';

test.each([
  ['ios', 'sms:3125550104&body=Hi%20%26%20bye%3F'],
  ['android', 'sms:3125550104?body=Hi%20%26%20bye%3F'],
])('encodes a message body on %s', (platform, expected) => {
  expect(buildTextUrl('(312) 555-0104', 'Hi & bye?', platform)).toBe(expected);
});

test('keeps URL syntax in an email address as text', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});

test.each([
  ['ios', 'maps://?daddr=4%20Elm%20St%20%232%2C%20Oak%20Park'],
  ['android', 'geo:0,0?q=4%20Elm%20St%20%232%2C%20Oak%20Park'],
])('encodes a two-line address on %s', (platform, expected) => {
  expect(buildDirectionsUrl('4 Elm St #2\nOak Park', platform)).toBe(expected);
});

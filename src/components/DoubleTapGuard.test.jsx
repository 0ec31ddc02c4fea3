import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, press, renderAppWithRecords } from '../../tests/support/renderApp';

function advanceClock(durationMs) {
  const nowMs = performance.now() + durationMs;
  jest.spyOn(performance, 'now').mockReturnValue(nowMs);
}

// fireEvent.press skips the capture phase that a phone runs first.
async function isTouchSuppressed(buttonName) {
  const button = await screen.findByRole('button', { name: buttonName });
  return fireEvent(button, 'startShouldSetResponderCapture');
}

beforeEach(async () => {
  await renderAppWithRecords({});
  advanceClock(1000);
  await press('Add customer');
  await fillField('First name', 'Ada');
});

afterEach(() => jest.restoreAllMocks());

test('suppresses a touch just after a screen opens', async () => {
  expect(await isTouchSuppressed('Close')).toBe(true);
});

test('accepts a touch once the double-tap interval has passed', async () => {
  advanceClock(400);

  expect(await isTouchSuppressed('Close')).toBe(false);
});

test('suppresses a touch just after a sheet opens', async () => {
  advanceClock(400);

  await press('Close');

  expect(await isTouchSuppressed('Keep editing')).toBe(true);
});

test('suppresses a touch just after a sheet closes', async () => {
  await press('Close');
  advanceClock(400);

  await press('Keep editing');

  expect(await isTouchSuppressed('Close')).toBe(true);
});

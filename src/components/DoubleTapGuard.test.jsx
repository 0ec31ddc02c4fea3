import { fireEvent, screen } from '@testing-library/react-native';
import { buildCustomer } from '../../tests/support/records';
import { openCustomer, press, renderAppWithRecords } from '../../tests/support/renderApp';

const advanceClock = durationMs => {
  const nowMs = performance.now() + durationMs;
  jest.spyOn(performance, 'now').mockReturnValue(nowMs);
};

// fireEvent.press skips the capture phase that a phone runs first.
async function isTouchSuppressed(buttonName) {
  const button = await screen.findByRole('button', { name: buttonName });
  return fireEvent(button, 'startShouldSetResponderCapture');
}

beforeEach(async () => {
  await renderAppWithRecords({ customers: [buildCustomer({ firstName: 'Ada' })] });
  advanceClock(1000);
  await openCustomer('Ada');
  await screen.findByRole('button', { name: 'Delete customer' });
});

afterEach(() => jest.restoreAllMocks());

test('suppresses a touch just after a screen opens', async () => {
  expect(await isTouchSuppressed('New service note')).toBe(true);
});

test('accepts a touch once the double-tap interval has passed', async () => {
  advanceClock(400);

  expect(await isTouchSuppressed('New service note')).toBe(false);
});

test('suppresses a touch just after a sheet opens', async () => {
  advanceClock(400);

  await press('Delete customer');

  expect(await isTouchSuppressed('Cancel')).toBe(true);
});

test('suppresses a touch just after a sheet closes', async () => {
  await press('Delete customer');
  advanceClock(400);

  await press('Cancel');

  expect(await isTouchSuppressed('New service note')).toBe(true);
});

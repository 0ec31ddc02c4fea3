import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 7, 28, 12);

afterEach(() => jest.clearAllMocks());

/** Each call of the returned `rerender` passes new objects and callbacks, as a parent would. */
async function renderPicker(platformName, props) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const { Picker } = createDatePicker();
  const buildElement = overrides => (
    <Picker
      mode="date"
      value={new Date(2027, 0, 10)}
      minimumDate={new Date(2027, 0, 1)}
      onChange={() => {}}
      onDismiss={() => {}}
      {...overrides}
    />
  );
  const { rerender, unmount } = await render(buildElement(props));
  return { rerender: overrides => rerender(buildElement(overrides)), unmount };
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('Android does not reopen the dialog on a re-render', async () => {
  const { rerender } = await renderPicker('android');

  await rerender();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('Android reports the date to the latest onChange', async () => {
  const onChange = jest.fn();
  const { rerender } = await renderPicker('android');
  await rerender({ onChange });

  getDialogOptions().onValueChange({}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

test.each(['onDismiss', 'onError'])("Android treats the dialog's %s as a dismissal", async name => {
  const onDismiss = jest.fn();
  await renderPicker('android', { onDismiss });

  getDialogOptions()[name]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('Android closes the dialog on unmount', async () => {
  const { unmount } = await renderPicker('android', { mode: 'time' });

  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('iOS reports the date from the inline picker', async () => {
  const onChange = jest.fn();
  await renderPicker('ios', { onChange });

  DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

import { render, screen, userEvent } from '@testing-library/react-native';
import { Touchable } from './Touchable';

async function pressTwice(onPress) {
  await render(<Touchable aria-label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button'));
  await userEvent.press(screen.getByRole('button'));
}

test('ignores a press while the previous one is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press once the previous one has settled', async () => {
  const onPress = jest.fn(async () => {});

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(2);
});

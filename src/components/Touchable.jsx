import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control. While the promise returned by `onPress` is pending it ignores further
 * presses, so that a double tap acts once.
 */
export function Touchable({ role = 'button', onPress, disabled, style, ...pressableProps }) {
  const isPending = useRef(false);

  function handlePress() {
    if (isPending.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    }
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

import { createContext, useCallback, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

const SuppressTouchesContext = createContext(null);

/**
 * When a tap replaces what is under the finger, the second tap of a double tap would press another
 * control, such as the confirm button of a sheet. This view takes such a touch from its children.
 */
export function DoubleTapGuard({ children }) {
  const suppressedUntilMs = useRef(0);
  const suppressTouches = useCallback(() => {
    suppressedUntilMs.current = performance.now() + DOUBLE_TAP_INTERVAL_MS;
  }, []);

  return (
    <SuppressTouchesContext value={suppressTouches}>
      <View
        onStartShouldSetResponderCapture={() => performance.now() < suppressedUntilMs.current}
        style={styles.fill}
      >
        {children}
      </View>
    </SuppressTouchesContext>
  );
}

/** Returns a function that makes the app ignore touches for DOUBLE_TAP_INTERVAL_MS. */
export function useSuppressTouches() {
  return useContext(SuppressTouchesContext);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

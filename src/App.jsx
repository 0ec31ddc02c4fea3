import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { ServicesContext } from './hooks/useServices';
import { TodayProvider } from './hooks/useToday';
import { Startup } from './navigation/Startup';
import { baseApi } from './store/baseApi';
import { createStore } from './store/createStore';

/** `services` holds the database and every device adapter; see services/createPhoneServices.js. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  // Resetting on unmount cancels the cache's eviction timers.
  useEffect(() => () => void store.dispatch(baseApi.util.resetApiState()), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <TodayProvider>
                <DoubleTapGuard>
                  <Startup />
                </DoubleTapGuard>
              </TodayProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

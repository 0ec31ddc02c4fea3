import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSuppressTouches } from './DoubleTapGuard';

const SetOpenSheetCountContext = createContext(null);

/**
 * Draws sheets above `children`, and hides `children` from screen readers meanwhile. Sheets are not
 * native modals because iOS cannot present a picker or share sheet while a modal is closing.
 */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Call it in any component that covers the screen through a Portal. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const suppressTouches = useSuppressTouches();
  useEffect(() => {
    suppressTouches();
    setOpenSheetCount(count => count + 1);
    return () => {
      suppressTouches();
      setOpenSheetCount(count => count - 1);
    };
  }, [setOpenSheetCount, suppressTouches]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { SheetHost } from '../components/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { ProfileContext } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { useGetProfileQuery } from '../store/profileApi';
import { FONT_ASSETS } from '../theme/fonts';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppNavigator } from './AppNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';
import { SystemBars } from './SystemBars';

/**
 * Keeps the splash screen up until the fonts and the profile have loaded. A restore resets the
 * query cache, which clears the profile and so remounts every screen.
 */
export function Startup() {
  const { systemBars } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { currentData: profile, error, refetch } = useGetProfileQuery();
  const isReady = Boolean((areFontsLoaded || fontError) && (profile || error));

  useEffect(() => {
    if (isReady) {
      systemBars.hideSplashScreen();
    }
  }, [isReady, systemBars]);

  return (
    <ThemeProvider themeName={profile?.theme} fontName={profile?.font}>
      <ProfileContext value={profile}>
        <SystemBars />
        <ErrorBoundary>
          <SheetHost>
            {isReady && profile && <AppNavigator />}
            {isReady && !profile && <RecoveryScreen error={error} onRetry={refetch} />}
          </SheetHost>
        </ErrorBoundary>
        <ToastHost />
      </ProfileContext>
    </ThemeProvider>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSuppressTouches } from '../components/DoubleTapGuard';
import { BACKUP_ROUTES } from '../features/backup/routes';
import { CUSTOMER_IMPORT_ROUTES } from '../features/customerImport/routes';
import { CUSTOMER_ROUTES } from '../features/customers/routes';
import { NOTE_ROUTES } from '../features/notes/routes';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { REPORT_ROUTES } from '../features/reports/routes';
import { SERVICE_TYPE_ROUTES } from '../features/serviceTypes/routes';
import { SETTINGS_ROUTES } from '../features/settings/routes';
import { SQUARE_ROUTES } from '../features/square/routes';
import { useProfile } from '../hooks/useProfile';
import { useTheme } from '../theme/ThemeProvider';
import { HomeScreen } from './HomeScreen';

const Stack = createNativeStackNavigator();

// No route uses a modal presentation: a native modal would cover the sheets and toasts.
const MAIN_ROUTES = [
  { name: 'Home', component: HomeScreen },
  ...CUSTOMER_ROUTES,
  ...NOTE_ROUTES,
  ...SERVICE_TYPE_ROUTES,
  ...SETTINGS_ROUTES,
  ...BACKUP_ROUTES,
  ...SQUARE_ROUTES,
  ...CUSTOMER_IMPORT_ROUTES,
  ...REPORT_ROUTES,
];

const ONBOARDING_ROUTES = [{ name: 'Onboarding', component: OnboardingScreen }];

export function AppNavigator() {
  const { trade } = useProfile();
  const { isDark, colors } = useTheme();
  const suppressTouches = useSuppressTouches();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: suppressTouches }}
      >
        {(trade ? MAIN_ROUTES : ONBOARDING_ROUTES).map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

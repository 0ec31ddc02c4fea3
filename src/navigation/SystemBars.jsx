import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';

export function SystemBars() {
  const { systemBars } = useServices();
  const { isDark, colors } = useTheme();

  useEffect(() => {
    systemBars.applyTheme({ isDark, backgroundColor: colors.background });
  }, [systemBars, isDark, colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

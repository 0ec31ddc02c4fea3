import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import { createSystemBars } from './systemBars';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

afterEach(() => jest.clearAllMocks());

function applyThemeOn(platformName, isDark) {
  jest.replaceProperty(Platform, 'OS', platformName);
  createSystemBars().applyTheme({ isDark, backgroundColor: 'white' });
}

test.each([
  [true, 'light'],
  [false, 'dark'],
])('isDark %s gives Android %s navigation buttons', (isDark, expectedStyle) => {
  applyThemeOn('android', isDark);

  expect(NavigationBar.setStyle).toHaveBeenCalledWith(expectedStyle);
});

test('iOS gets no navigation bar call', () => {
  applyThemeOn('ios', true);

  expect(NavigationBar.setStyle).not.toHaveBeenCalled();
});

test("system dialogs follow the app's theme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  applyThemeOn('ios', true);

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});

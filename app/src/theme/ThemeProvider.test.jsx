import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { DarkThemeProvider, useTheme } from './ThemeProvider.jsx';

it("forces dark tokens without reading the system's colour scheme", () => {
  const { result } = renderHook(useTheme, { wrapper: DarkThemeProvider });

  expect(result.current.isDark).toBe(true);
  expect(useColorScheme).not.toHaveBeenCalled();
});

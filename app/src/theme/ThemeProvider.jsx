import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { createNavigationTheme, createPaperTheme } from './libraryThemes.js';
import { fonts, radii, shadows, spacing, typography } from './tokens.js';

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  fonts,
  radii,
  shadows,
  spacing,
  typography,
  paperTheme: createPaperTheme(colors, isDark),
  navigationTheme: createNavigationTheme(colors, isDark),
});

const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
const DARK_THEME = createTheme(DARK_COLORS, true);

const ThemeContext = createContext(LIGHT_THEME);

function FixedThemeProvider({ theme, children }) {
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

/** `mode` is "system", "light" or "dark". */
export function ThemeProvider({ mode, children }) {
  const systemMode = useColorScheme();
  const theme = (mode === 'system' ? systemMode : mode) === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <FixedThemeProvider theme={theme}>{children}</FixedThemeProvider>;
}

/**
 * Forces dark tokens on a subtree. It must not read the system's colour scheme: in Chromium, a read
 * between a change and its event suppresses the event that ThemeProvider needs.
 */
export function DarkThemeProvider({ children }) {
  return <FixedThemeProvider theme={DARK_THEME}>{children}</FixedThemeProvider>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

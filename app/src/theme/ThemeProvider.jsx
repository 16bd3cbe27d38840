import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { fonts, radii, shadows, spacing, typography } from './tokens.js';

function createPaperTheme(colors, isDark) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: radii.input,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      primaryContainer: colors.accentContainer,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.dangerText,
      errorContainer: colors.dangerContainer,
      backdrop: colors.scrim,
    },
  };
}

function createNavigationTheme(colors, isDark) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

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

import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider.jsx';

/** Returns a hook for the style sheet that `getStyles(theme)` describes, built once per theme. */
export function createStyles(getStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  };
}

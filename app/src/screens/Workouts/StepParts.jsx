import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/content/Text.jsx';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { radii } from '../../theme/tokens.js';

const MAX_VALUE_FONT_SCALE = 1.3;
const ZONE_INDEXES_BY_KIND = { warmUp: 1, work: 3, recovery: 0, coolDown: 1 };

export const getStepColor = (colors, kind) => colors.zones[ZONE_INDEXES_BY_KIND[kind]];

/** The coloured mark of a step's kind, at the start of its row. */
export function StepMarker({ kind }) {
  const backgroundColor = getStepColor(useTheme().colors, kind);
  return <View style={[styles.marker, { backgroundColor }]} />;
}

/** A bold value with its unit in small type. */
export function ValueWithUnit({ value, unit }) {
  return (
    <Text variant="subtitle" isTabular maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
      {value}
      {Boolean(unit) && (
        <Text
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ marker: { width: 6, height: 32, borderRadius: radii.pill } });

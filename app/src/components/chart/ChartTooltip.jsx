import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { Dot } from '../content/Dot.jsx';
import { Text } from '../content/Text.jsx';

function TooltipContent({ items }) {
  const styles = useStyles();
  return (
    <View testID="chart-tooltip" style={styles.tooltip}>
      {items.map(({ text, color }, index) => (
        <View key={index} style={styles.item}>
          {color && <Dot color={color} size={6} />}
          <Text variant="caption" weight="bold" isTabular maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The values at a cursor. `items` is `[{text, color?}]`. */
export function ChartTooltip({ items }) {
  return (
    <DarkThemeProvider>
      <TooltipContent items={items} />
    </DarkThemeProvider>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tooltip: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));

import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Text } from '../content/Text.jsx';
import { Touchable } from './Touchable.jsx';

/** `options` is `[{value, label}]`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="small"
                weight="semiBold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  group: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: 3 },
  // The track is 34 points high inside the 44-point touch targets.
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  segment: { paddingHorizontal: 8, paddingVertical: 5, borderRadius: radii.pill },
  selected: { backgroundColor: colors.surfaceRaised, ...shadows.control },
}));

import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Icon } from '../content/Icon.jsx';
import { IconButton } from '../controls/IconButton.jsx';

const ICON_WIDTH = 42;
const CHARACTER_WIDTH = 8.5;
const MAX_FONT_SCALE = 1.5;

/** `label` is the accessible name. The text grows with the system's only while `placeholder` fits. */
export function SearchInput({ label, placeholder = label, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const fittingScale = (width - ICON_WIDTH - spacing.sm) / (placeholder.length * CHARACTER_WIDTH);
  const hasText = inputProps.value !== '';
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, style]}
    >
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={clamp(fittingScale, 1, MAX_FONT_SCALE)}
        {...inputProps}
        style={[styles.input, hasText && styles.filledInput]}
      />
      <Icon name="magnify" color="textSecondary" style={styles.icon} />
      {hasText && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii }) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: ICON_WIDTH,
    paddingRight: spacing.sm,
    paddingVertical: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 15,
  },
  filledInput: { paddingRight: TOUCH_TARGET_SIZE },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Icon } from '../content/Icon.jsx';
import { IconButton } from '../controls/IconButton.jsx';

/** `label` is both the placeholder and the accessible name. */
export function SearchInput({ label, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasText = inputProps.value !== '';
  return (
    <View style={[styles.container, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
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

const useStyles = createStyles(({ colors, fonts, radii, spacing }) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 42,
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

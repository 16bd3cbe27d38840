import { useState } from 'react';
import { View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { Text } from '../content/Text.jsx';
import { Field } from './Field.jsx';

/** A labelled, controlled input. Inside a react-hook-form form, use TextField. */
export function TextInput({
  label,
  isLabelHidden,
  hint,
  errorText,
  unit,
  style,
  textStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [unitWidth, setUnitWidth] = useState(0);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorText={errorText}
      style={style}
    >
      <View>
        <PaperTextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(errorText)}
          accessibilityHint={errorText ?? unit}
          error={Boolean(errorText)}
          outlineColor={colors.surfaceVariant}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
          contentStyle={[
            styles.text,
            inputProps.multiline && styles.multilineText,
            Boolean(unit) && { paddingRight: unitWidth },
            textStyle,
          ]}
          {...inputProps}
        />
        {Boolean(unit) && (
          <View
            style={styles.unit}
            onLayout={event => setUnitWidth(event.nativeEvent.layout.width)}
          >
            <Text weight="semiBold" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {unit}
            </Text>
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, fonts, spacing }) => ({
  input: { fontSize: 16, backgroundColor: colors.surfaceVariant },
  singleLine: { height: 48 },
  multiline: { minHeight: 104 },
  text: { fontFamily: fonts.semiBold, width: '100%' },
  multilineText: { fontFamily: fonts.medium, paddingTop: spacing.md, paddingBottom: spacing.md },
  unit: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 14,
    pointerEvents: 'none',
  },
}));

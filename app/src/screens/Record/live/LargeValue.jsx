import { View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { typography } from '../../../theme/tokens.js';

const CHARACTER_WIDTH_EM = 0.56;
export const MAX_CAPTION_FONT_SCALE = 1.4;

/** `value` in the largest of `variants` in which `characterCount` characters fit `width`. */
export function FittedValue({ value, variants, width, characterCount = value.length }) {
  const fitsWidth = name =>
    characterCount * CHARACTER_WIDTH_EM * typography[name].fontSize <= width;
  return (
    <Text
      variant={variants.find(fitsWidth) ?? variants.at(-1)}
      align="center"
      isTabular
      numberOfLines={1}
      allowFontScaling={false}
    >
      {value}
    </Text>
  );
}

export const formatCaption = ({ caption, unit }) => (unit ? `${caption}, ${unit}` : caption);

/** A FittedValue below its caption and unit. With `isAbbreviated`, a unit stands alone. */
export function LargeValue({ caption, unit, captionVariant, isAbbreviated, style, ...valueProps }) {
  const fullCaption = formatCaption({ caption, unit });
  return (
    <View accessible accessibilityHint={isAbbreviated ? caption : undefined} style={style}>
      <Text
        variant={captionVariant}
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {isAbbreviated && unit ? unit : fullCaption}
      </Text>
      <FittedValue {...valueProps} />
    </View>
  );
}

import { View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { typography } from '../../../theme/tokens.js';

const CHARACTER_WIDTH_EM = 0.56;

/** `value` in the largest of `variants` that fits `width`. */
export function FittedValue({ value, variants, width }) {
  const fitsWidth = name => value.length * CHARACTER_WIDTH_EM * typography[name].fontSize <= width;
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

/** A FittedValue below its caption and unit. */
export function LargeValue({ caption, unit, captionVariant, style, ...valueProps }) {
  return (
    <View accessible style={style}>
      <Text variant={captionVariant} color="textSecondary" align="center">
        {unit ? `${caption}, ${unit}` : caption}
      </Text>
      <FittedValue {...valueProps} />
    </View>
  );
}

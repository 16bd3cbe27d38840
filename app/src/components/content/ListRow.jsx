import { clamp } from 'es-toolkit/math';
import { createContext, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { spacing } from '../../theme/tokens.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const MIN_TITLE_WIDTH = 50;
const MIN_CAPTION_WIDTH = 96;
const WIDTH_PER_FONT_SCALE = 110;
// A third of a character's width, since a title may take three lines.
const WIDTH_PER_TITLE_CHARACTER = 2.7;
const TEXT_PADDING = 10;

const HasDividerContext = createContext(false);

/** `leading` replaces the plain `icon`; `value` is secondary text before `trailing`. */
export function ListRow({
  title,
  caption,
  icon,
  iconColor = 'textSecondary',
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const hasDivider = useContext(HasDividerContext);
  const Container = onPress ? Touchable : View;
  const extraScale = Math.max(0, useWindowDimensions().fontScale - 1);
  const baseWidth = caption ? MIN_CAPTION_WIDTH : MIN_TITLE_WIDTH;
  // With less room than this for the texts, `value` and `trailing` move below them.
  const flexBasis =
    Math.max(baseWidth, WIDTH_PER_TITLE_CHARACTER * (title?.length ?? 0)) +
    WIDTH_PER_FONT_SCALE * extraScale;
  // The likelier that is, the more of the texts' padding surrounds those too.
  const sharedPadding = clamp((flexBasis - baseWidth) / 4, 0, spacing.sm);
  return (
    <Container
      {...containerProps}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, style]}
    >
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : iconColor} />}
      <View style={[styles.content, { paddingVertical: sharedPadding, rowGap: sharedPadding / 2 }]}>
        <View style={[styles.texts, { flexBasis, paddingVertical: TEXT_PADDING - sharedPadding }]}>
          <Text
            weight="semiBold"
            color={isDestructive ? 'dangerText' : 'text'}
            maxFontSizeMultiplier={1.8}
          >
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {value != null && (
          <Text
            variant="small"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={1.6}
            style={extraScale > 0 ? styles.scaledValue : styles.value}
          >
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="outline" style={styles.chevron} />}
    </Container>
  );
}

/** Draws a divider between the ListRows inside it, however deeply they are nested. */
export function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.groupContent}>
        <HasDividerContext value>{children}</HasDividerContext>
      </View>
    </View>
  );
}

/** A card of ListRows. */
export function ListCard({ children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card {...cardProps} style={styles.card}>
      <ListGroup>{children}</ListGroup>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '68%' },
  scaledValue: { maxWidth: '100%', textAlign: 'left' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  // Every row has a top divider; the group clips the first one.
  group: { overflow: 'hidden' },
  groupContent: { marginTop: -1 },
  card: { paddingVertical: 0 },
}));

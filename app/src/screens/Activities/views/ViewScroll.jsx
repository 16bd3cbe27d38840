import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollArea } from '../../../components/layout/ScrollArea.jsx';
import { MIN_REGULAR_WIDTH, spacing } from '../../../theme/tokens.js';

const MIN_WIDE_WIDTH = 900;

/** The scrolling body of a view. In `children({width, isWide})`, a wide one has room for two columns. */
export function ViewScroll({ children }) {
  const [width, setWidth] = useState(MIN_REGULAR_WIDTH);
  return (
    <ScrollArea
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children({ width, isWide: width >= MIN_WIDE_WIDTH })}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xxs },
});

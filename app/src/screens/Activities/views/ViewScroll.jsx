import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollArea } from '../../../components/layout/ScrollArea.jsx';
import { spacing } from '../../../theme/tokens.js';

const MIN_WIDE_WIDTH = 900;

/** The scrolling body of a view. `children(isWide)` learns whether it has room for two columns. */
export function ViewScroll({ children }) {
  const [isWide, setIsWide] = useState(false);
  return (
    <ScrollArea
      onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= MIN_WIDE_WIDTH)}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children(isWide)}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xxs },
});

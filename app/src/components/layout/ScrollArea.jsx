import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';

/** The scrolling part below a fixed header. A line separates the two once content passes under it. */
export function ScrollArea(scrollViewProps) {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <View style={[styles.divider, isScrolled && styles.visibleDivider]} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        {...scrollViewProps}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, marginTop: -1, opacity: 0, backgroundColor: colors.outline },
  visibleDivider: { opacity: 0.3 },
}));

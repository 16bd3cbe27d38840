import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles.js';
import { spacing } from '../../theme/tokens.js';
import { DoubleTapGuard, useGuardedPress } from '../controls/DoubleTapGuard.jsx';
import { ToastHost } from './Toast.jsx';

/** A modal layer over a scrim. Android's back button, Escape and the scrim call `onClose`. */
export function Overlay({ isVisible, label, onClose, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // iOS refuses to present a modal in the commit that dismisses another, so opening is deferred.
  const isPresentable = useDeferredValue(isVisible, false);
  const handleScrimPress = useGuardedPress(onClose);
  if (!isVisible || !isPresentable) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.fill, { paddingTop: insets.top + spacing.sm }, style]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={handleScrimPress}
              style={StyleSheet.absoluteFill}
            />
            <ToastHost isOverlay />
            {children}
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
}));

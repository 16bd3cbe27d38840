const HAPTIC_TYPES = { impact: 'impactMedium', success: 'notificationSuccess' };

/** The `haptics` adapter over react-native-haptic-feedback. */
export const createHaptics = HapticFeedback => ({
  playEffect: effect =>
    HapticFeedback.trigger(HAPTIC_TYPES[effect], { enableVibrateFallback: true }),
});

/** The `keepAwake` adapter. The library has no reference count, so screens call `useKeepAwake`. */
export const createKeepAwake = ({ activateKeepAwake, deactivateKeepAwake }) => ({
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
});

/** The `speechService` adapter over @mhpdev/react-native-speech. Music is lowered while it speaks. */
export const createSpeechService = ({ Speech, language, describeSplit }) => ({
  async announceSplit(split) {
    await Speech.speak(describeSplit(split), { language, ducking: true });
  },
});

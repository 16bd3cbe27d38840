const HAPTIC_TYPES = { impact: 'impactMedium', success: 'notificationSuccess' };
// The length that iOS gives every pulse.
const PULSE_DURATION_MS = 400;
const PULSE_GAP_MS = 300;

/** The `haptics` adapter over react-native-haptic-feedback, for the response to a touch. */
export const createHaptics = HapticFeedback => ({
  playEffect: effect =>
    HapticFeedback.trigger(HAPTIC_TYPES[effect], { enableVibrateFallback: true }),
});

/**
 * The `vibrator` adapter over React Native's Vibration. Unlike `haptics` it works on a locked phone,
 * where iOS stops Core Haptics and Android drops vibrations that are marked as touch feedback.
 */
export function createVibrator({ Platform, Vibration }) {
  // Android's pattern alternates gaps and pulses; that of iOS lists the delay before each pulse.
  const [firstPulse, nextPulse] =
    Platform.OS === 'ios'
      ? [[0], [PULSE_DURATION_MS + PULSE_GAP_MS]]
      : [0, PULSE_GAP_MS].map(gapMs => [gapMs, PULSE_DURATION_MS]);
  return {
    vibrate: pulseCount =>
      Vibration.vibrate([firstPulse, ...Array(pulseCount - 1).fill(nextPulse)].flat()),
  };
}

/** The `keepAwake` adapter. The library has no reference count, so screens call `useKeepAwake`. */
export const createKeepAwake = ({ activateKeepAwake, deactivateKeepAwake }) => ({
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
});

/** The `speechService` adapter over @mhpdev/react-native-speech. Music is lowered while it speaks. */
export const createSpeechService = ({ Speech, language, describeCue }) => ({
  async announceCue(cue) {
    if (cue.isUrgent) await Speech.stop();
    await Speech.speak(describeCue(cue), { language, ducking: true });
  },
});

import { useNavigation } from '@react-navigation/native';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useCallRecorderMutation } from '../../data/record/recordApi.js';

/** The recorder's commands with their feedback: a haptic effect on success, a toast on failure. */
export function useRecorderCommands() {
  const navigation = useNavigation();
  const { haptics } = usePlatformAdapters();
  const [callRecorder, { isLoading }] = useCallRecorderMutation();

  const defineCommand = (method, effect) => async input => {
    const { data, error } = await callRecorder({ method, input });
    if (error) showErrorToast(error);
    else if (effect) haptics.playEffect(effect);
    return data;
  };
  // A button's press event is not an input.
  const defineAction = (method, effect) => () => defineCommand(method, effect)();

  async function finishRecording(answers) {
    const result = await defineCommand('finishRecording', 'success')(answers);
    // Back then leads to the list, and the Record tab is ready for the next activity.
    if (result)
      navigation.navigate('ActivitiesTab', {
        screen: 'ActivityDetail',
        params: { activityId: result.activityId },
      });
  }

  return {
    isLoading,
    startRecording: defineCommand('startRecording', 'success'),
    pauseRecording: defineAction('pauseRecording', 'impact'),
    resumeRecording: defineAction('resumeRecording', 'impact'),
    startLap: defineAction('startLap', 'impact'),
    startNextLeg: defineCommand('startNextLeg', 'success'),
    finishRecording,
    discardRecording: defineAction('discardRecording'),
    continueWithoutLocation: defineAction('continueWithoutLocation'),
    requestLocationAccess: defineAction('requestLocationAccess'),
    openLocationSettings: defineAction('openLocationSettings'),
  };
}

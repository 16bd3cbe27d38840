import { useNavigation } from '@react-navigation/native';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useCallServiceMutation } from '../../data/api.js';
import { usePlatformAdapters } from '../../data/dependencies.js';

/** The recorder's commands with their feedback: a haptic effect on success, a toast on failure. */
export function useRecorderCommands() {
  const navigation = useNavigation();
  const { haptics } = usePlatformAdapters();
  const [callRecorder, { isLoading }] = useCallServiceMutation();

  const defineCommand = (methodPath, effect) => async input => {
    const { data, error } = await callRecorder([methodPath, input]);
    if (error) showErrorToast(error);
    else if (effect) haptics.playEffect(effect);
    return data;
  };
  // A button's press event is not an input.
  const defineAction = methodPath => () => defineCommand(methodPath)();
  // The recorder queues these, so a button must not wait for one to be stored before it takes the next.
  const defineTimerAction = methodPath => () => void defineCommand(methodPath, 'impact')();

  async function finishRecording(answers) {
    const result = await defineCommand('recorder.finishRecording', 'success')(answers);
    // Back then leads to the list, and the Record tab is ready for the next activity.
    if (result)
      navigation.navigate('ActivitiesTab', {
        screen: 'ActivityDetail',
        params: { activityId: result.activityId },
      });
  }

  return {
    isLoading,
    startRecording: defineCommand('recorder.startRecording', 'success'),
    pauseRecording: defineTimerAction('recorder.pauseRecording'),
    resumeRecording: defineTimerAction('recorder.resumeRecording'),
    startLap: defineTimerAction('recorder.startLap'),
    startNextLeg: defineCommand('recorder.startNextLeg', 'success'),
    finishRecording,
    discardRecording: defineAction('recorder.discardRecording'),
    continueWithoutLocation: defineAction('recorder.continueWithoutLocation'),
    requestLocationAccess: defineAction('recorder.requestLocationAccess'),
    openLocationSettings: defineAction('recorder.openLocationSettings'),
  };
}

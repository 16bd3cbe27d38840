import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useCallRecorderMutation, useRecording } from '../../data/record/recordApi.js';
import { selectRecordingOptions } from '../../data/record/selectRecordingOptions.js';

/** Opens the app on a recording that is unfinished, and passes changed settings on to it. */
export function RecordingWatcher() {
  const navigation = useNavigation();
  const hasRecording = useRecording() !== null;
  const options = useSelector(selectRecordingOptions);
  const [callRecorder] = useCallRecorderMutation();

  useEffect(() => {
    if (hasRecording) navigation.navigate('Record');
  }, [hasRecording, navigation]);

  useEffect(() => {
    if (hasRecording) callRecorder({ method: 'setOptions', input: options });
  }, [hasRecording, options, callRecorder]);

  return null;
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  useCallRecorderMutation,
  useIsRestoring,
  useRecording,
} from '../../data/record/recordApi.js';
import { selectRecordingOptions } from '../../data/record/selectRecordingOptions.js';

/** Opens the app on a recording that is unfinished, and passes changed settings on to it. */
export function RecordingWatcher() {
  const navigation = useNavigation();
  const hasRecording = useRecording() !== null;
  const opensRecordTab = useIsRestoring() || hasRecording;
  const options = useSelector(selectRecordingOptions);
  const [callRecorder] = useCallRecorderMutation();

  useEffect(() => {
    if (opensRecordTab) navigation.navigate('Record');
  }, [opensRecordTab, navigation]);

  useEffect(() => {
    if (hasRecording) callRecorder({ method: 'setOptions', input: options });
  }, [hasRecording, options, callRecorder]);

  return null;
}

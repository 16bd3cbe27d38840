import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCallServiceMutation } from '../../data/api.js';
import { useIsRestoring, useNeedsScreenOn, useRecording } from '../../data/record/recordApi.js';
import { chooseWorkout, selectRecordingOptions } from '../../data/record/recordSettingsSlice.js';
import { useKeepAwake } from '../../data/useKeepAwake.js';

/** Opens the app on a recording that is unfinished, and passes changed settings on to it. */
export function RecordingWatcher() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const recording = useRecording();
  const hasRecording = recording !== null;
  const opensRecordTab = useIsRestoring() || hasRecording;
  const options = useSelector(selectRecordingOptions);
  const [callRecorder] = useCallServiceMutation();
  useKeepAwake(useNeedsScreenOn(recording));

  useEffect(() => {
    if (opensRecordTab) navigation.navigate('Record');
  }, [opensRecordTab, navigation]);

  useEffect(() => {
    if (hasRecording) callRecorder(['recorder.setOptions', options]);
  }, [hasRecording, options, callRecorder]);

  // The recording after a workout is a plain one again.
  useEffect(() => {
    if (hasRecording) dispatch(chooseWorkout(null));
  }, [hasRecording, dispatch]);

  return null;
}

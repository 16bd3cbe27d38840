import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecoveryStatusQuery } from '../../data/recovery/recoveryApi.js';

/** Opens Recovery if the app starts without the library that it had. */
export function RecoveryWatcher() {
  const navigation = useNavigation();
  const state = useRecoveryStatusQuery().data?.state;
  const [firstState, setFirstState] = useState(state);
  if (state && !firstState) setFirstState(state);
  useEffect(() => {
    if (firstState === 'setAside' || firstState === 'missing') navigation.navigate('Recovery');
  }, [firstState, navigation]);
  return null;
}

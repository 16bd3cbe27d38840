import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { LargeValue } from './LargeValue.jsx';
import { LegList } from './LegList.jsx';

/** The live view between two legs. */
export function TransitionMetrics({ recording }) {
  const { t } = useTranslation('record');
  const legs = [...recording.earlierLegs, recording];
  return (
    <>
      <LargeValue
        caption={t('nextSport.transitionNumber', { number: legs.length })}
        captionVariant="label"
        value={useFormatter().formatDuration(recording.transition.durationS)}
        variants={['timer', 'displayLarge']}
        width={useSafeAreaFrame().width}
        style={styles.timer}
      />
      <LegList legs={legs} />
    </>
  );
}

const styles = StyleSheet.create({ timer: { flexGrow: 1, justifyContent: 'center' } });

import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { animateTo } from '../../theme/animateTo.js';
import { createStyles } from '../../theme/createStyles.js';
import { ListRow } from '../content/ListRow.jsx';

const THUMB_OFFSET = 20;

function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const offset = isOn ? THUMB_OFFSET : 0;
  const [translateX] = useState(() => new Animated.Value(offset));
  useEffect(() => animateTo(translateX, offset), [translateX, offset]);
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** A ListRow that is a switch as a whole, so that its title is both label and touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));

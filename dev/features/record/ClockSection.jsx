import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { useSyncExternalStore } from 'react';
import { PanelButton, PanelText } from '../../panel/controls.jsx';

function subscribeToSeconds(listener) {
  const intervalId = setInterval(listener, 1000);
  return () => clearInterval(intervalId);
}

export function ClockSection({ coreAdapters: { clock } }) {
  const timeText = useSyncExternalStore(subscribeToSeconds, () =>
    new Date(clock.getTimeMs()).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' }),
  );
  return (
    <>
      <PanelText>{timeText}</PanelText>
      <PanelButton label="Let a day pass" onClick={() => clock.advanceTime(MILLISECONDS_PER_DAY)} />
      <PanelButton
        label="Set the clock back an hour"
        onClick={() => clock.shiftWallClock(-MILLISECONDS_PER_HOUR)}
      />
      <PanelButton label="Set the clock to real time" onClick={clock.resetWallClock} />
    </>
  );
}

import { SECONDS_PER_MINUTE } from '../constants/time.js';
import { workoutSchema } from './workoutSchema.js';

const defineSeconds = value => ({ type: 'time', value });
const defineMinutes = count => defineSeconds(count * SECONDS_PER_MINUTE);
const defineMetres = value => ({ type: 'distance', value });
const defineHrZone = zone => ({ metric: 'hr', zone });
const defineFtpRange = (minPercent, maxPercent) => ({ metric: 'power', minPercent, maxPercent });

const defineIntervals = (count, length, recoveryLength, target) => ({
  kind: 'repeat',
  count,
  steps: [
    { kind: 'work', length, target },
    { kind: 'recovery', length: recoveryLength },
  ],
});

const defineWorkout = (id, sport, easyLength, mainBlock) => ({
  id,
  sport,
  steps: workoutSchema.shape.steps.parse([
    { kind: 'warmUp', length: easyLength },
    mainBlock,
    { kind: 'coolDown', length: easyLength },
  ]),
});

/** Their targets follow the athlete's zones and FTP. The app names each by its `id`. */
export const READY_MADE_WORKOUTS = [
  defineWorkout(
    'kilometres',
    'run',
    defineMinutes(15),
    defineIntervals(6, defineMetres(1000), defineMinutes(2)),
  ),
  defineWorkout(
    'quarters',
    'run',
    defineMinutes(10),
    defineIntervals(10, defineMetres(400), defineSeconds(90)),
  ),
  defineWorkout('tempo', 'run', defineMinutes(10), {
    kind: 'work',
    length: defineMinutes(20),
    target: defineHrZone(4),
  }),
  defineWorkout(
    'runWalk',
    'run',
    defineMinutes(5),
    defineIntervals(8, defineMinutes(1), defineSeconds(90)),
  ),
  defineWorkout(
    'sweetSpot',
    'ride',
    defineMinutes(10),
    defineIntervals(3, defineMinutes(10), defineMinutes(5), defineFtpRange(88, 94)),
  ),
  defineWorkout(
    'hardThrees',
    'ride',
    defineMinutes(15),
    defineIntervals(5, defineMinutes(3), defineMinutes(3), defineFtpRange(106, 120)),
  ),
  defineWorkout(
    'rowing',
    'row',
    defineMinutes(5),
    defineIntervals(6, defineMetres(500), defineMinutes(2)),
  ),
  defineWorkout(
    'circuit',
    'strength',
    defineMinutes(5),
    defineIntervals(8, defineSeconds(20), defineSeconds(10)),
  ),
];

import { formatGpxTracks, listSteadyPoints } from '@lapwing/test/support/import/gpxTracks.js';
import { readDraft } from '@lapwing/test/support/import/readActivityFile.js';
import { expect, it } from 'vitest';

const describeSport = ({ sport, subSport, customSportName, isIndoor, isSportGuessed }) =>
  [sport, customSportName ?? subSport, isIndoor && 'indoor', isSportGuessed && 'guessed']
    .filter(Boolean)
    .join(' ');

it.each([
  [{ type: 'walking', name: 'Morning Run', creator: 'Edge 530' }, 'walk'],
  [{ type: 'cycling', creator: 'Zwift' }, 'ride virtual indoor'],
  [{ type: '1', name: 'Zwift - Volcano Flat', creator: 'StravaGPX' }, 'ride virtual indoor'],
  [{ type: 'running', name: 'Virtual London Marathon run', creator: 'Peloton' }, 'run'],
  [{ type: 'other', name: 'Morning Run', creator: 'Edge 530' }, 'run'],
  [{ name: 'Skilanglauf am Morgen' }, 'other crossCountrySki'],
  [{ name: 'Leiden Golf', speedMps: 1 }, 'other Golf'],
  [{ name: 'Black Mountain ride' }, 'ride'],
  [{ name: 'Golf Links Road' }, 'run guessed'],
  [{ name: 'Coffee run', speedMps: 7.5 }, 'ride guessed'],
  [{ name: 'Bike path run' }, 'run guessed'],
  [{ name: 'Brunswick', speedMps: 1.4 }, 'walk guessed'],
  [{ creator: 'Garmin Edge 530' }, 'ride'],
  [{ creator: 'NK SpeedCoach' }, 'row'],
  [{ creator: 'AllTrails', speedMps: 1.2 }, 'hike guessed'],
  [{ speedMps: 1, getFields: t => ({ eleM: 500 + t / 2 }) }, 'hike guessed'],
  [{ speedMps: 0.8, cadence: 28 }, 'swim guessed'],
  [{ speedMps: 3.5, cadence: 24 }, 'row guessed'],
  [{ speedMps: 3.8, cadence: 60 }, 'ride guessed'],
  [{ speedMps: 5.3, cadence: 186 }, 'run guessed'],
  [{ speedMps: 25 }, 'other'],
  [{ speedMps: 0 }, 'other'],
])('reads a GPX with %j as %s', ({ type, name, creator, ...motion }, expectedText) => {
  const text = formatGpxTracks([{ type, name, points: listSteadyPoints(motion) }], creator);
  expect(describeSport(readDraft(text))).toBe(expectedText);
});

it.each([
  [{ sportName: 'Biking', author: 'PainSled', cadence: 24 }, 'row indoor'],
  [{ sportName: 'Biking', author: 'Concept2', cadence: 85 }, 'ride indoor'],
  [{ sportName: 'Running', notes: 'Treadmill' }, 'run indoor'],
  [{ sportName: 'Running' }, 'run'],
  [{ notes: 'Treadmill', distanceM: 810 }, 'walk indoor guessed'],
  [{ distanceM: 450 }, 'swim pool indoor guessed'],
  [{ distanceM: 0 }, 'other'],
])('reads a TCX without positions and with %j as %s', (fields, expectedText) => {
  const { sportName = 'Other', author = '', notes = '', cadence = '', distanceM = 2010 } = fields;
  const laps = ['07:00', '07:10'].map(
    time => `<Lap StartTime="2026-05-03T${time}:00Z"><TotalTimeSeconds>600</TotalTimeSeconds>
      <DistanceMeters>${distanceM}</DistanceMeters><Trackpoint><Time>2026-05-03T${time}:00Z</Time>
      <Cadence>${cadence}</Cadence></Trackpoint></Lap>`,
  );
  const text = `<TrainingCenterDatabase><Activity Sport="${sportName}">${laps.join('')}
    <Notes>${notes}</Notes></Activity><Author><Name>${author}</Name></Author></TrainingCenterDatabase>`;
  expect(describeSport(readDraft(text))).toBe(expectedText);
});

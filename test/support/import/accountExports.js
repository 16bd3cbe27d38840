import { gzipSync } from 'node:zlib';
import { buildFileActivity, buildFit, buildGpx } from '../activityFiles.js';

export const STRAVA_HEADER = [
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance',
  'Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename',
  'Athlete Weight,Bike Weight,Elapsed Time,Moving Time,Distance,Max Speed,Average Speed,Elevation Gain',
].join();

export const STRAVA_CSV = `${STRAVA_HEADER}
11091356401,"May 3, 2026, 7:00:00 AM","Café loop, easy",Trail Run,"Muddy
but ""fun""",600,2.00,,,false,Left knee,Brooks Ghost 15,activities/501.gpx,,,600.0,600.0,2000.0,,,0.0
11091356402,"May 14, 2026, 5:30:00 PM",Home,Ride,,600,2.00,,,true,,Old steel,activities/502.fit.gz,,,600.0,600.0,2000.0,,,0.0
11091356403,"May 6, 2026, 12:15:00 AM",Pool,Swim,,1900,"1,500",,,false,,,,,,1900.0,1800.0,1500.5,,,
`;

/** The entries of a Strava export with a run, a ride, a manual swim, gear, a route and a photo. */
export const buildStravaEntries = (csv = STRAVA_CSV) => ({
  'activities/501.gpx': buildGpx(buildFileActivity({ sport: 'other', title: 'Track' })),
  'activities/502.fit.gz': gzipSync(
    buildFit(buildFileActivity({ sport: 'ride', startTime: '2026-05-14T17:30:00Z' })),
  ),
  'routes/1.gpx': '<gpx><trk><trkpt lat="1" lon="1"/><trkpt lat="2" lon="1"/></trk></gpx>',
  'media/photo.jpg': 'photo',
  'activities.csv': csv,
  'shoes.csv': 'Shoe Name,Shoe Brand,Shoe Model,Shoe Default Sport Types\n,Brooks,Ghost 15,Run\n',
  'bikes.csv':
    'Bike Name,Bike Brand,Bike Model,Bike Default Sport Types\nOld steel,Surly,LHT,Ride\n',
});

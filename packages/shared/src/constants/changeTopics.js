/** The subjects of `change` events. Screens refetch the queries that depend on a changed topic. */
export const CHANGE_TOPICS = [
  'activities',
  'athlete',
  'attention',
  'backup',
  'connections',
  'entitlement',
  'equipment',
  'fileSources',
  'healthImport',
  'healthSamples',
  'recording',
  'savedViews',
  'segments',
  'sensors',
  'streetMaps',
  'sync',
];

/** By the `kind` of something other than an activity that a file gave: its icon, and the screen for some. */
export const ITEM_KINDS = {
  route: {
    icon: 'map-marker-path',
    getScreen: items => (items.length > 1 ? ['Routes'] : ['RouteDetail', { routeId: items[0].id }]),
  },
  workout: {
    icon: 'timer-outline',
    getScreen: items =>
      items.length > 1 ? ['Workouts'] : ['WorkoutEditor', { workoutId: items[0].id }],
  },
  streetMap: { icon: 'map-outline', getScreen: () => ['StreetMaps'] },
};

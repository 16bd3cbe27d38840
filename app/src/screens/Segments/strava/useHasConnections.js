import { useNavigation } from '@react-navigation/native';

/** Whether this is the desktop's window, where the Connections screen can set Strava up. */
export const useHasConnections = () =>
  useNavigation().getState().routeNames.includes('Connections');

import { useNavigation } from '@react-navigation/native';

export function useShowRouteInList() {
  const navigation = useNavigation();
  return route => navigation.navigate('Activities', { filter: { route } });
}

import { useNavigation } from '@react-navigation/native';
import { ListRow } from './ListRow.jsx';

/** A ListRow that opens the screen `routeName`. */
export function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName)} />;
}

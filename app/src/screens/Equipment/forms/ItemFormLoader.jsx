import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { useListEquipmentQuery } from '../../../data/equipment/equipmentApi.js';

const NOT_FOUND_QUERY = { isError: true, error: { code: 'equipment_not_found' } };

/** Renders the form `children(items, item)` once the equipment is loaded. */
export function ItemFormLoader({ title, equipmentId, children }) {
  const query = useListEquipmentQuery();
  const item = query.data?.find(({ id }) => id === equipmentId);
  const isMissing = equipmentId && query.data && !item;
  return (
    <FormLoader title={title} query={isMissing ? NOT_FOUND_QUERY : query}>
      {items => children(items, item)}
    </FormLoader>
  );
}

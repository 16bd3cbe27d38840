import { foldText } from '@lapwing/shared/list/foldText.js';
import { summarizeGeometry } from '@lapwing/shared/routes/routeGeometry.js';
import { geometrySchema, routeNameSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { defineRecordTable } from './defineRecordTable.js';

export const routeTable = defineRecordTable({
  tableName: 'routes',
  topics: ['routes'],
  shape: { name: routeNameSchema, geometry: geometrySchema },
  toRow: ({ name, geometry }) => ({
    name,
    sortName: foldText(name),
    ...summarizeGeometry(geometry),
  }),
});

export const readRouteRows = database =>
  database.queryRows(
    'SELECT id, name, distanceM, ascentM, routeOutline FROM routes ORDER BY sortName, id',
    [],
  );

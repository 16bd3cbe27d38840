import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { MAX_TITLE_LENGTH } from '@lapwing/shared/constants/limits.js';
import { ACTIVITY_FILE_FORMATS } from '@lapwing/shared/export/activityFiles.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import {
  buildGeometry,
  reverseGeometry,
  summarizeGeometry,
  TRIVIAL_ROUTE_CODES,
} from '@lapwing/shared/routes/routeGeometry.js';
import { formatRouteGpx } from '@lapwing/shared/routes/routeGpx.js';
import { routeChangesSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { idSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { toPathSegment } from '@lapwing/shared/storage/toPathSegment.js';
import { v5 as createNameUuid } from 'uuid';
import { readRouteRows, routeTable } from '../../repositories/routes.js';
import { createExportFileWriter } from '../backup/createExportFileWriter.js';

const ROUTE_NAMESPACE = '3f0c9b52-6d1e-4a87-9c44-b71e52d08a36';

export async function readRoute(database, routeId) {
  const [route] = await routeTable.readByIds(database, [parseInput(idSchema, routeId)]);
  if (route) return route;
  throw new LapwingError('route_not_found', `routeId ${routeId} does not exist`);
}

/** The `{name, geometry}` of an activity's track. */
export async function readActivityAsRoute(activityReader, activityId) {
  const activity = await activityReader.readActivity(activityId);
  const { series } = await activityReader.readTrack(activity);
  const { title, ascentM, descentM } = describeActivity(activity);
  return { name: title, geometry: buildGeometry(series, { ascentM, descentM }) };
}

/**
 * Resolves `{id, name, status}`. The id follows from the line, so two devices that import one file
 * hold one route.
 */
async function addRoute(transaction, { name, geometry }, options) {
  const { polyline } = geometry;
  let id = ROUTE_NAMESPACE;
  let storedRoute;
  // A route that has been reversed since keeps its id, so the line takes the next one.
  do {
    id = createNameUuid(polyline, id);
    storedRoute = routeTable.toValues((await transaction.readRecords(routeTable, [id]))[0]);
  } while (storedRoute && storedRoute.geometry.polyline !== polyline);
  if (storedRoute) return { id, name: storedRoute.name, status: 'skipped' };
  await transaction.writePatches(routeTable, [{ id, name, geometry }], options);
  return { id, name, status: 'imported' };
}

/** The importer of a file's route items. A fragment beside a usable route is left out. */
export const createRouteItemImporter = ({ recordStore }) =>
  async function importRoutes(items, { defaultName, batch, yieldIfDue }) {
    const routes = [];
    let fragmentError;
    for (const item of items) {
      const name = item.name || defaultName;
      try {
        routes.push({
          name: name.slice(0, MAX_TITLE_LENGTH),
          geometry: buildGeometry(item.columns),
        });
      } catch (error) {
        if (!TRIVIAL_ROUTE_CODES.includes(error.code)) throw error;
        fragmentError = error;
      }
      await yieldIfDue();
    }
    if (routes.length === 0) throw fragmentError;
    return recordStore.runTransaction(async transaction => {
      const outcomes = [];
      for (const route of routes)
        outcomes.push(await addRoute(transaction, route, { isEdit: false, batch }));
      return outcomes;
    });
  };

export function createRouteService({ database, fileSystem, recordStore, activityReader }) {
  const writeFile = createExportFileWriter(fileSystem);

  const changeRoute = (routeId, getChanges) =>
    recordStore.runUndoableTransaction(async transaction => {
      const route = await readRoute(database, routeId);
      await transaction.writePatches(routeTable, [{ id: route.id, ...getChanges(route) }]);
    });

  return {
    /** `[{id, name, distanceM, ascentM, routeOutline}]`, by name. */
    listRoutes: () => readRouteRows(database),

    async getRoute(routeId) {
      const route = await readRoute(database, routeId);
      return { ...route, ...summarizeGeometry(route.geometry) };
    },

    /** Resolves the id of the route, which may have been stored before. */
    async createFromActivity(activityId) {
      const route = await readActivityAsRoute(activityReader, activityId);
      return (await recordStore.runTransaction(transaction => addRoute(transaction, route))).id;
    },

    // These resolve `{undoId}`.
    updateRoute: (routeId, changes) =>
      changeRoute(routeId, () => parseInput(routeChangesSchema, changes)),
    reverseRoute: routeId =>
      changeRoute(routeId, ({ geometry }) => ({ geometry: reverseGeometry(geometry) })),
    deleteRoute: routeId => changeRoute(routeId, () => ({ deleted: true })),

    /** Resolves a temporary GPX file for the share sheet. */
    async exportRoute(routeId) {
      const route = await readRoute(database, routeId);
      const fileName = toPathSegment(`${route.name}.gpx`);
      return writeFile({ fileName, mimeType: ACTIVITY_FILE_FORMATS.gpx.mimeType }, writeBytes =>
        writeBytes(new TextEncoder().encode(formatRouteGpx(route))),
      );
    },
  };
}

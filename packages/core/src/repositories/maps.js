import { buildDeleteStatements, buildInsertStatements } from '../db/statements.js';

export function readStreetMaps(database) {
  return database.queryRows('SELECT * FROM street_maps ORDER BY maxZoom, name, id', []);
}

export const buildStreetMapInsertStatements = streetMap =>
  buildInsertStatements('street_maps', [streetMap]);

export const buildStreetMapDeleteStatements = streetMapIds =>
  buildDeleteStatements('street_maps', 'id', streetMapIds);

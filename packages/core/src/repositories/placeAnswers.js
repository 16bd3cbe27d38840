import { buildInsertStatements, queryRowsForIds } from '../db/statements.js';

/** A Map from each of `positionKeys` that was looked up before to its place, which may be null. */
export async function readPlaceAnswers(database, positionKeys) {
  const buildSql = placeholders =>
    `SELECT DISTINCT positionKey, place FROM place_answers WHERE positionKey IN (${placeholders})`;
  const rows = await queryRowsForIds(database, positionKeys, buildSql);
  return new Map(rows.map(({ positionKey, place }) => [positionKey, place]));
}

/** `answers` are `[{activityId, positionKey, place}]`. */
export function buildPlaceAnswerInsertStatements(answers) {
  return buildInsertStatements('place_answers', answers, { onConflict: 'REPLACE' });
}

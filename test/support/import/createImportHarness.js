import { buildZip } from '../buildZip.js';
import { createTestServices } from '../createTestServices.js';

/** Test services with `importContents({fileName: content})`, whose result has whole activities. */
export async function createImportHarness(adapterOverrides) {
  const harness = await createTestServices(adapterOverrides);
  const { services, fileSystem, database } = harness;

  async function importContents(contentsByName, request) {
    const files = Object.entries(contentsByName).map(entry => fileSystem.addFile(...entry));
    const result = await services.fileImport.importFiles({ files, ...request });
    for (const file of result.files.filter(({ reason }) => reason !== 'deleted')) {
      file.activities = await Promise.all(
        file.activities.map(({ id }) => services.activities.getActivity(id)),
      );
    }
    return {
      ...result,
      activities: result.files.flatMap(({ activities }) => activities),
      lines: result.files.map(
        ({ name, row, status, reason }) => `${row?.title ?? name} ${reason ?? status}`,
      ),
    };
  }

  async function countRows(
    tableName,
    conditionSql = tableName === 'activities' ? 'deleted = 0' : '1',
  ) {
    const sql = `SELECT COUNT(*) AS rowCount FROM ${tableName} WHERE ${conditionSql}`;
    return (await database.queryRows(sql, []))[0].rowCount;
  }

  return { ...harness, importContents, countRows };
}

/** Imports a ZIP of `entries` into new services. */
export async function importEntries(entries) {
  const harness = await createImportHarness();
  const { services, database } = harness;
  const contents = { 'export.zip': await buildZip(entries) };
  const result = await harness.importContents(contents);
  const rows = await database.queryRows('SELECT id, value FROM health_samples', []);
  return {
    ...result,
    harness,
    importAgain: () => harness.importContents(contents),
    samples: Object.fromEntries(rows.map(({ id, value }) => [id, value])),
    readSeries: index => services.activities.getSeries(result.activities[index].id),
  };
}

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
      lines: result.files.map(({ name, status, reason }) => `${name} ${reason ?? status}`),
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

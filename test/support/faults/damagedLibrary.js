import { createDatabaseFiles } from '@lapwing/app/src/native/database/createDatabaseFiles.js';
import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createFileSystem } from '@lapwing/desktop/adapters/createFileSystem.js';
import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { createSqliteFileDouble } from '../../doubles/createSqliteStorageDouble.js';
import { buildTrackDraft } from '../buildDraft.js';
import { createTestDirectory } from '../connectTestHost.js';
import { createTestServices } from '../createTestServices.js';
import { runWithLibrary } from './libraryFile.js';

export const PAGE_SIZE = 4096;

const ACTIVITY_COUNT = 40;

/** The SQL for the activity of each row of the tables that cannot be derived, in stored order. */
const OWNER_QUERIES = {
  records: 'SELECT id FROM records ORDER BY rowid',
  record_measurements: 'SELECT id FROM record_measurements ORDER BY rowid',
  track_chunks:
    'SELECT id FROM track_chunks JOIN sources USING (trackId) ORDER BY track_chunks.rowid',
  track_laps: 'SELECT id FROM track_laps JOIN sources USING (trackId) ORDER BY trackId, lapIndex',
};

/** `{pageno, name, pagetype, ids}` for each page, from SQLite's own account of the intact file. */
function listPages(path) {
  const sqlite = new Database(path);
  const pages = sqlite
    .prepare('SELECT * FROM dbstat')
    .all()
    .map(page => ({ ...page, ids: [] }));
  for (const [tableName, sql] of Object.entries(OWNER_QUERIES)) {
    const tablePages = pages.filter(({ name }) => name === tableName);
    const ids = sqlite.prepare(sql).pluck().all();
    // In a table without a rowid, the row in an interior cell follows those of its child page.
    const cells = tablePages
      .filter(({ pagetype }) => pagetype === 'leaf' || tableName === 'track_laps')
      .flatMap(page =>
        Array.from({ length: page.ncell }, (_, index) => ({
          page,
          path: page.path + index.toString(16).padStart(3, '0'),
        })),
      )
      .sort((a, b) => (`${a.path}~` < `${b.path}~` ? -1 : 1));
    cells.forEach((cell, index) => {
      const overflowPages = tablePages.filter(page => page.path.startsWith(`${cell.path}+`));
      for (const page of [cell.page, ...overflowPages]) page.ids.push(ids[index]);
    });
  }
  sqlite.close();
  return pages;
}

/** A Map from the id of each listed activity to its title, laps and every point, as text. */
export async function readActivityContents({ list, activities }) {
  const contentsById = new Map();
  for (const { id } of (await list.getPage({ limit: 100 })).rows) {
    const { title, laps } = await activities.getActivity(id);
    contentsById.set(id, JSON.stringify([title, laps, await activities.getSeries(id)]));
  }
  return contentsById;
}

async function buildSampleLibrary() {
  const path = join(await createTestDirectory(), 'lapwing.db');
  const drafts = Array.from({ length: ACTIVITY_COUNT }, (_, index) =>
    buildTrackDraft({
      title: `Run ${index}`,
      sourceId: `file:${index}`,
      startTimeMs: Date.UTC(2026, 0, index + 1, 7),
      durationS: index % 8 === 0 ? 1500 : 120,
      distanceM: index % 8 === 0 ? 4500 : 360,
      laps: [{ startS: 0 }, { startS: 60 }],
      place: 'Bristol',
      getPoint: t => ({ hr: 120 + ((t + index) % 40) }),
    }),
  );
  const contentsById = await runWithLibrary({ path }, async ({ services }) => {
    for (let index = 0; index < drafts.length; index += 5)
      await services.activities.saveDrafts(drafts.slice(index, index + 5));
    await services.tasks.waitForJobs();
    return readActivityContents(services);
  });
  return {
    bytes: await fs.readFile(path),
    pages: listPages(path),
    contentsById,
    ids: [...contentsById.keys()],
  };
}

let sampleLibrary;

/** `{bytes, pages, contentsById, ids}` of one library file, which is built once. */
export const getSampleLibrary = () => (sampleLibrary ??= buildSampleLibrary());

/** A copy of `bytes` in which the page `pageno` is filled with `content`. */
export const overwritePage = (bytes, { pageno }, content = 0) =>
  Buffer.from(bytes).fill(content, (pageno - 1) * PAGE_SIZE, pageno * PAGE_SIZE);

/** Resolves a directory like that of Android's databases, with `files`, `{name: bytes}`. */
export async function createPhoneDirectory(files = {}) {
  const directory = join(await createTestDirectory(), 'databases');
  await fs.mkdir(directory);
  for (const [name, bytes] of Object.entries(files))
    await fs.writeFile(join(directory, name), bytes);
  return directory;
}

/** createTestServices on the phone's own database adapters, over the real files in `directory`. */
export async function startPhone(
  directory,
  { SQLite = createSqliteFileDouble(directory), ...adapters } = {},
) {
  const RNFS = {
    DocumentDirectoryPath: join(directory, '../files'),
    exists: async path => existsSync(path),
    readDir: path => fs.readdir(path, { withFileTypes: true }),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    writeFile: fs.writeFile,
    moveFile: fs.rename,
    unlink: fs.rm,
  };
  const libraryFile = createLibraryFile(
    createDatabaseFiles({ SQLite, RNFS, Platform: { OS: 'android' } }),
  );
  const { database } = libraryFile;
  const fileSystem = createFileSystem(RNFS.DocumentDirectoryPath);
  const phone = await createTestServices({ database, libraryFile, fileSystem, ...adapters });
  return { ...phone, close: () => phone.services.close().then(database.close) };
}

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Real files from many devices. They are other people's data, so they live outside the repository.
const CORPUS_DIRECTORY = join(import.meta.dirname, '../../../shared/corpus');

export const HAS_CORPUS = existsSync(join(CORPUS_DIRECTORY, 'manifest.json'));
export const MISSING_CORPUS_MESSAGE = 'The activity file corpus is not in ../shared/corpus';

export const getCorpusPath = file => join(CORPUS_DIRECTORY, file);

const readJson = file => JSON.parse(readFileSync(getCorpusPath(file), 'utf8'));

export const listCorpusEntries = () => (HAS_CORPUS ? readJson('manifest.json') : []);

/** Pairs of files that hold the same activity. */
export const listDuplicatePairs = () =>
  HAS_CORPUS ? readJson('groups.json').duplicates.map(({ files }) => files) : [];

/** Pairs of files that hold different activities on one route. */
export const listSharedRoutePairs = () =>
  HAS_CORPUS ? readJson('groups.json').sharedRoutes.map(({ files }) => files) : [];

import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit/function';
import { getCorpusPath, listCorpusEntries } from '../corpus.js';
import { readActivityFile } from '../import/readActivityFile.js';

function readDrafts(file) {
  try {
    return readActivityFile(readFileSync(getCorpusPath(file))).drafts;
  } catch (error) {
    if (error.name === 'LapwingError') return [];
    throw error;
  }
}

/** The draft of each activity in the corpus, titled after its file. */
export const listCorpusDrafts = once(() =>
  listCorpusEntries().flatMap(({ file }) =>
    readDrafts(file).map(draft => ({ ...draft, title: file, sourceId: null, multisport: null })),
  ),
);

import { LapwingError } from '../LapwingError.js';
import { assertFileSize } from '../formats/fileLimits.js';
import { parseInput } from '../schemas/parseInput.js';
import { streamText, streamWholeText } from './entryText.js';
import { JsonSliceParser } from './JsonSliceParser.js';
import { createRowGuard } from './rowErrors.js';

// Unlike a list, whose items are passed on, a single value is held in memory.
const MAX_VALUE_MEGABYTES = 128;

/** Resolves a JSON entry as parsed by the zod `schema`. */
export async function readJson(entry, schema) {
  assertFileSize(entry.byteCount, MAX_VALUE_MEGABYTES);
  const parser = new JsonSliceParser();
  await streamText(entry, text => parser.write(text));
  parser.end();
  return parseInput(schema, parser.root, 'unknown_layout');
}

/**
 * Calls `onItem(item, itemNumber)` for each item of the arrays that `selectLists(root)` returns. An
 * item that fails is left out; see createRowGuard.
 */
export async function readJsonItems(entry, onItem, selectLists = root => [root]) {
  const parser = new JsonSliceParser();
  const { guardRow, assertAllRead } = createRowGuard();
  let itemNumber = 0;

  function passCompleteItems() {
    for (const list of selectLists(parser.root).filter(Array.isArray)) {
      const completeCount = list.length - Number(parser.isOpen(list.at(-1)));
      for (const item of list.splice(0, completeCount))
        guardRow(++itemNumber, () => onItem(item, itemNumber));
    }
  }

  await streamWholeText(entry, text => {
    parser.write(text);
    passCompleteItems();
  });
  parser.end();
  passCompleteItems();
  if (!selectLists(parser.root).every(Array.isArray))
    throw new LapwingError('unknown_layout', `${entry.name} holds no list`);
  assertAllRead();
}

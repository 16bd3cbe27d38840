// Streaming parsers tokenize in JavaScript, which without a JIT is tens of times slower than
// JSON.parse. So this only finds the brackets, and gives JSON.parse one slice at a time, enclosed in
// the brackets that are open at its ends.
import { LapwingError } from '../LapwingError.js';

const SLICE_LENGTH = 2 ** 15;
const MAX_VALUE_LENGTH = 2 ** 24;
const MAX_DEPTH = 100;
// Stands for the key of a member that an earlier slice began. It is a Unicode noncharacter.
const OPEN_KEY = '\uffff';

// Stops at a bracket, at the start of an unfinished string, or at the end.
const SCALARS_PATTERN = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*/y;
const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"/g;
// Polar writes NaN, which is not JSON. The first alternative skips over strings.
const STRING_OR_NAN_PATTERN = /("[^"\\]*(?:\\.[^"\\]*)*"?)|\bNaN\b/g;

const createSyntaxError = (message, cause) =>
  new LapwingError('damaged_file', `Invalid JSON: ${message}`, { cause });

export function parseLenientJson(text) {
  try {
    return JSON.parse(
      text.includes('NaN')
        ? text.replace(STRING_OR_NAN_PATTERN, (_, string) => string ?? 'null')
        : text,
    );
  } catch (cause) {
    throw createSyntaxError(cause.message, cause);
  }
}

/**
 * The last `cutIndex` of `text` that lies between two values, and the `levels` that are open there.
 * Those that `text` opens have the `precedingText`, which ends with their key.
 */
function findCut(text, openLevels) {
  const levels = [...openLevels];
  for (let cutIndex = 0; ;) {
    SCALARS_PATTERN.lastIndex = cutIndex;
    SCALARS_PATTERN.test(text);
    const precedingText = text.slice(cutIndex, SCALARS_PATTERN.lastIndex);
    const character = text[SCALARS_PATTERN.lastIndex];
    if (character === '[' || character === '{') {
      levels.push({ isArray: character === '[', precedingText });
      if (levels.length > MAX_DEPTH) throw createSyntaxError(`depth exceeds ${MAX_DEPTH}`);
    } else if ((character === ']' || character === '}') && levels.length > 1) {
      levels.pop();
    } else {
      const commaIndex = precedingText.lastIndexOf(',');
      const isSeparator = commaIndex > precedingText.lastIndexOf('"');
      return { levels, cutIndex: cutIndex + (isSeparator ? commaIndex : 0) };
    }
    cutIndex = SCALARS_PATTERN.lastIndex + 1;
  }
}

/** Builds `root` from the parts of a JSON text. Call `write(text)` for each, then `end()`. */
export class JsonSliceParser {
  root = undefined;
  // `{isArray, container}` for each array and object that is open before `pendingText`.
  levels = [];
  pendingText = '';
  nextCutLength = SLICE_LENGTH;

  write(text) {
    this.pendingText += text;
    if (this.pendingText.length < this.nextCutLength) return;
    const { cutIndex, levels } = findCut(this.pendingText, this.levels);
    if (cutIndex > 0) this.addSlice(this.pendingText.slice(0, cutIndex), levels);
    this.pendingText = this.pendingText.slice(cutIndex);
    const { length } = this.pendingText;
    if (length > MAX_VALUE_LENGTH) throw createSyntaxError(`a value has over ${length} characters`);
    this.nextCutLength = SLICE_LENGTH + 2 * length;
  }

  end() {
    this.addSlice(this.pendingText, []);
  }

  /** Whether more of `value`, a part of `root`, is still to come. */
  isOpen(value) {
    return this.levels.some(({ container }) => container === value);
  }

  addSlice(text, nextLevels) {
    const { levels } = this;
    const isInnermost = depth => depth === levels.length - 1;
    const prefix = levels.map(({ isArray }, depth) => {
      if (isArray) return '[';
      return isInnermost(depth) ? '{' : `{"${OPEN_KEY}":`;
    });
    const suffix = nextLevels.map(({ isArray }) => (isArray ? ']' : '}')).reverse();
    let fragment = parseLenientJson(prefix.join('') + text.replace(/^\s*,/, '') + suffix.join(''));
    if (levels.length === 0) this.root = fragment;

    levels.forEach(({ isArray, container }, depth) => {
      const members = fragment;
      if (!isInnermost(depth)) {
        fragment = isArray ? members.shift() : members[OPEN_KEY];
        delete members[OPEN_KEY];
      }
      if (isArray) for (const member of members) container.push(member);
      else Object.defineProperties(container, Object.getOwnPropertyDescriptors(members));
    });
    nextLevels.forEach((level, depth) => {
      const parent = nextLevels[depth - 1];
      if (!parent) level.container = this.root;
      else if (parent.isArray) level.container ??= parent.container.at(-1);
      else
        level.container ??=
          parent.container[JSON.parse(level.precedingText.match(STRING_PATTERN).at(-1))];
    });
    this.levels = nextLevels;
  }
}

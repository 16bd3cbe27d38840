// Nearly all of a file is track points with the same few layouts. A template is a regular
// expression for one layout, which the engine matches natively, several times as fast as saxen
// reads it. Anything that no template covers, malformed markup included, is left to saxen.
import { getChildElement } from './xmlElements.js';

const MAX_TEMPLATE_COUNT = 64;
const MAX_POINT_LENGTH = 4096;
const MAX_POINT_DEPTH = 8;
const EMPTY_GROUP = 1;

const POINT_END_PATTERN = /<\/(?:[\w.-]+:)?(?:trkpt|Trackpoint)>/g;
// A whole tag with plain attributes, and the text that follows it.
const TOKEN_PATTERN = /<(\/?)([a-z_][\w:.-]*)((?:\s+[a-z_][\w:.-]*="[^"<]*")*)\s*(\/?)>([^<]*)/giy;
const ATTRIBUTE_PATTERN = /([\w:.-]+)="[^"]*"/g;
// The Woodstox library, with which some Android apps write, numbers a new prefix for each element.
const GENERATED_PREFIX_PATTERN = /wstxns\d+/g;
const VALUE_PATTERN = /"[^"]*"|>[^<]*<\/|wstxns\d+/g;

/**
 * Returns `{pattern, steps}` for the layout of `markup`, or null unless it is one plain element.
 * Each step is a handler and the capture group whose text it receives.
 */
function compileTemplate(markup, parent) {
  const stack = [{ element: parent }];
  const steps = [];
  let source = '\\s*()';
  let groupCount = EMPTY_GROUP;
  let length = 0;
  let hasValue = false;
  for (const [token, endMark, tagName, attributeText, emptyMark, text] of markup.matchAll(
    TOKEN_PATTERN,
  )) {
    if (length > 0 && stack.length === 1) return null;
    length += token.length;
    const attributeNames = Array.from(attributeText.matchAll(ATTRIBUTE_PATTERN), match => match[1]);
    if (!endMark) {
      const element = getChildElement(stack.at(-1).element, tagName);
      if (stack.push({ tagName, element }) > MAX_POINT_DEPTH) return null;
      if (element.onOpen && !element.isPoint) return null;
      if (element.onOpen) steps.push({ handleText: element.onOpen, group: EMPTY_GROUP });
      for (const [name, handleText] of element.attributeReaders) {
        const index = attributeNames.indexOf(name);
        if (index >= 0) steps.push({ handleText, group: groupCount + 1 + index });
      }
    } else if (stack.at(-1).tagName !== tagName || attributeText || emptyMark) {
      return null;
    }
    if (endMark || emptyMark) {
      const { onClose, isPoint } = stack.pop().element;
      const group = endMark && hasValue ? groupCount : EMPTY_GROUP;
      if (onClose && (isPoint || group !== EMPTY_GROUP)) steps.push({ handleText: onClose, group });
    }
    // Only text before an end tag is a value, and not the indentation between two end tags.
    const isBeforeEnd = markup[length + 1] === '/';
    hasValue = isBeforeEnd && !((endMark || emptyMark) && text.trim() === '');
    const tag = token.slice(0, token.length - text.length);
    source += tag.replace(ATTRIBUTE_PATTERN, '$1="([^"<]*)"').replaceAll('.', '\\.');
    const skippedTextSource = isBeforeEnd ? '\\s*' : '[^<]*';
    if (stack.length > 1) source += hasValue ? '([^<]*)' : skippedTextSource;
    groupCount += attributeNames.length + Number(hasValue);
  }
  const isComplete = length === markup.length && stack.length === 1;
  if (!isComplete) return null;
  const pattern = new RegExp(
    source.replace(GENERATED_PREFIX_PATTERN, GENERATED_PREFIX_PATTERN.source),
    'y',
  );
  return { parent, steps, pattern, successor: null };
}

function matchTemplate(template, text, startIndex, parent) {
  if (template?.parent !== parent) return null;
  template.pattern.lastIndex = startIndex;
  return template.pattern.exec(text);
}

/** The index after the next end tag of a track point, or -1. */
export function findPointEnd(text, startIndex) {
  POINT_END_PATTERN.lastIndex = startIndex;
  return POINT_END_PATTERN.test(text) ? POINT_END_PATTERN.lastIndex : -1;
}

/**
 * Returns `readPoints(text, startIndex, parent)`, which reads consecutive children of `parent` and
 * returns the index at which it stopped. `startIndex` must lie between two tokens.
 */
export function createPointReader() {
  const templatesByLayout = new Map();
  let template = null;

  function findTemplate(text, startIndex, parent) {
    const endIndex = findPointEnd(text, startIndex);
    if (endIndex < 0 || endIndex - startIndex > MAX_POINT_LENGTH) return null;
    const markup = text.slice(startIndex, endIndex).trimStart();
    const layout = markup.replace(VALUE_PATTERN, '');
    if (!templatesByLayout.has(layout) && templatesByLayout.size < MAX_TEMPLATE_COUNT) {
      templatesByLayout.set(layout, compileTemplate(markup, parent));
    }
    return templatesByLayout.get(layout);
  }

  // Layouts alternate, so the one that last followed the current one is tried before a lookup.
  function switchTemplate(text, startIndex, parent) {
    let nextTemplate = template?.successor;
    const match =
      matchTemplate(nextTemplate, text, startIndex, parent) ??
      matchTemplate(
        (nextTemplate = findTemplate(text, startIndex, parent)),
        text,
        startIndex,
        parent,
      );
    if (match === null) return null;
    if (template !== null) template.successor = nextTemplate;
    template = nextTemplate;
    return match;
  }

  return function readPoints(text, startIndex, parent) {
    for (let index = startIndex; ; index = template.pattern.lastIndex) {
      const match =
        matchTemplate(template, text, index, parent) ?? switchTemplate(text, index, parent);
      if (match === null) return index;
      const { steps } = template;
      for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
        const step = steps[stepIndex];
        step.handleText(match[step.group]);
      }
    }
  };
}

/** Lapwing's own extension element, whose text becomes a draft's `summaryText`. */
export const SUMMARY_ELEMENT_NAME = 'lapwing';

// Some exporters give every element its own namespace prefix, so the cache needs a bound.
const MAX_CACHED_NAME_COUNT = 256;

/**
 * Describes how to read an element.
 *
 * - `onOpen(getAttributes)` and `onClose(rawText)` are called for each occurrence.
 * - `attributeReaders` maps attribute names to functions that receive their values, after `onOpen`.
 * - `children` maps lower-case local names to elements.
 * - `getOtherChild(localName)` gives the element for any other child; by default it is ignored.
 * - `isPoint` marks a track point, whose siblings are read by template.
 */
export function defineElement({
  onOpen = null,
  onClose = null,
  attributeReaders = {},
  children = {},
  getOtherChild,
  isPoint = false,
}) {
  return {
    onOpen,
    onClose,
    attributeReaders: Object.entries(attributeReaders),
    children,
    getOtherChild,
    isPoint,
    childrenByTagName: new Map(),
  };
}

export const IGNORED_ELEMENT = defineElement({});

export const defineLeaf = onClose => defineElement({ onClose });

/** An element whose `children` may be nested at any depth inside other elements. */
export function defineAncestor({ onOpen, onClose, children }) {
  const wrapper = defineElement({ children, getOtherChild: () => wrapper });
  return defineElement({ onOpen, onClose, children, getOtherChild: () => wrapper });
}

export function getChildElement(parent, tagName) {
  let element = parent.childrenByTagName.get(tagName);
  if (element !== undefined) return element;
  if (parent === IGNORED_ELEMENT) return parent;
  const localName = tagName.slice(tagName.indexOf(':') + 1);
  const key = localName.toLowerCase();
  element = Object.hasOwn(parent.children, key)
    ? parent.children[key]
    : (parent.getOtherChild?.(localName) ?? IGNORED_ELEMENT);
  if (parent.childrenByTagName.size < MAX_CACHED_NAME_COUNT) {
    parent.childrenByTagName.set(tagName, element);
  }
  return element;
}

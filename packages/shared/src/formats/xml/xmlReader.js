import { Parser } from 'saxen';
import { LapwingError } from '../../LapwingError.js';
import { createGpxDocument } from './gpxDocument.js';
import { createPointReader, findPointEnd } from './pointTemplates.js';
import { createTcxDocument } from './tcxDocument.js';
import { defineElement, getChildElement } from './xmlElements.js';
import { createXmlTextDecoder, escapeFreeText, findUnfinishedMarkup } from './xmlText.js';

const MAX_DEPTH = 64;
// saxen buffers and rescans an unfinished token, so its length needs a bound.
const MAX_TOKEN_LENGTH = 2 ** 21;
const MAX_PENDING_LENGTH = 4096;

const DOCUMENT_FACTORIES = new Map([
  ['gpx', createGpxDocument],
  ['trainingcenterdatabase', createTcxDocument],
]);

const createUnsafeXmlError = message => new LapwingError('unsafe_xml', message);

// XML allows spaces around an attribute's equals sign, but saxen drops such an attribute.
function parseSpacedAttributes(tag) {
  const matches = tag.matchAll(/\s([\w:.-]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g);
  return Object.fromEntries([...matches].map(match => [match[1], match[2] ?? match[3]]));
}

/** Returns a saxen parser that walks the children of `rootElement` and updates `state`. */
function createParser(rootElement, state) {
  const parser = new Parser();
  const ancestors = [];
  let element = rootElement;
  let text = '';
  let hasWarning = false;
  let getTagAttributes, getTagContext;

  function getAttributes() {
    hasWarning = false;
    const attributes = getTagAttributes();
    return hasWarning ? parseSpacedAttributes(getTagContext().data) : attributes;
  }

  parser.on('openTag', (tagName, getParsedAttributes, _decode, _isSelfClosing, getContext) => {
    if (ancestors.push(element) > MAX_DEPTH) {
      throw createUnsafeXmlError(`Element depth exceeds the limit of ${MAX_DEPTH}`);
    }
    element = getChildElement(element, tagName);
    state.pointParent = null;
    text = '';
    state.lengthSinceTag = 0;
    if (element.onOpen === null) return;
    getTagAttributes = getParsedAttributes;
    getTagContext = getContext;
    element.onOpen(getAttributes);
    if (element.attributeReaders.length === 0) return;
    const attributes = getAttributes();
    for (const [name, readValue] of element.attributeReaders) readValue(attributes[name]);
  });
  parser.on('closeTag', () => {
    if (element.onClose !== null) element.onClose(text);
    const { isPoint } = element;
    element = ancestors.pop();
    state.pointParent = isPoint ? element : null;
    text = '';
  });
  parser.on('text', rawText => (text += rawText));
  parser.on('cdata', content => (text += content.replaceAll('&', '&amp;')));
  parser.on('attention', declaration => {
    if (declaration.includes('<!ENTITY')) throw createUnsafeXmlError('The DTD declares an entity');
  });
  parser.on('warn', () => (hasWarning = true));
  parser.on('error', () => (state.isMalformed = true));
  return parser;
}

/** Reads GPX or TCX, as the root element says. See `createActivityFileReader` for the interface. */
export function createXmlReader(head) {
  const decoder = createXmlTextDecoder(head);
  // `pointParent` is set while the latest tag is the end of a track point.
  const state = { lengthSinceTag: 0, isMalformed: false, pointParent: null };
  const readPoints = createPointReader();
  let document = null;
  let pendingText = '';

  function openDocument(rootName) {
    if (document) return undefined;
    const createDocument = DOCUMENT_FACTORIES.get(rootName.toLowerCase());
    if (!createDocument) {
      throw new LapwingError('unsupported_format', `Unknown root element ${rootName.slice(0, 40)}`);
    }
    document = createDocument();
    return document.rootElement;
  }

  const parser = createParser(defineElement({ getOtherChild: openDocument }), state);

  /** Returns the parent of the track point with which `markup` ends, or null. */
  function parseMarkup(markup) {
    state.pointParent = null;
    state.lengthSinceTag += markup.length;
    parser.write(escapeFreeText(markup));
    if (state.lengthSinceTag > MAX_TOKEN_LENGTH) {
      throw createUnsafeXmlError(`A token exceeds the limit of ${MAX_TOKEN_LENGTH} characters`);
    }
    // What looks like an end tag could lie in an unfinished comment or CDATA section.
    return state.isMalformed || /<[!?]/.test(markup) ? null : state.pointParent;
  }

  function readText(text) {
    for (let index = 0; index < text.length && !state.isMalformed;) {
      const endIndex = findPointEnd(text, index);
      if (endIndex < 0) return void parseMarkup(text.slice(index));
      const parent = parseMarkup(text.slice(index, endIndex));
      index = parent ? readPoints(text, endIndex, parent) : endIndex;
    }
  }

  return {
    write(bytes) {
      const text = pendingText + decoder.decode(bytes, { stream: true });
      // saxen takes a ">" in an unfinished attribute value for the end of the tag.
      const tail = text.slice(-MAX_PENDING_LENGTH);
      const unfinishedIndex = findUnfinishedMarkup(tail);
      pendingText = unfinishedIndex < 0 ? '' : tail.slice(unfinishedIndex);
      readText(text.slice(0, text.length - pendingText.length));
    },

    end() {
      readText(pendingText);
      parser.end();
      const drafts = document?.buildDrafts() ?? [];
      return {
        drafts,
        buildItems: document?.buildItems,
        hasOmittedSeries: Boolean(document?.track.hasOmittedSeries),
        isTruncated: state.isMalformed,
      };
    },
  };
}

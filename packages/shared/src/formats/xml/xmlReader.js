import { Parser } from 'saxen';
import { LapwingError } from '../../LapwingError.js';
import { createGpxDocument } from './gpxDocument.js';
import { createTcxDocument } from './tcxDocument.js';
import { defineElement, getChildElement } from './xmlElements.js';
import { createXmlTextDecoder } from './xmlText.js';

const MAX_DEPTH = 64;
// saxen buffers and rescans an unfinished token, so its length needs a bound.
const MAX_TOKEN_LENGTH = 2 ** 21;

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
    text = '';
    state.lengthSinceTag = 0;
    if (element.onOpen === null) return;
    getTagAttributes = getParsedAttributes;
    getTagContext = getContext;
    element.onOpen(getAttributes);
  });
  parser.on('closeTag', () => {
    if (element.onClose !== null) element.onClose(text);
    element = ancestors.pop();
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
  const state = { lengthSinceTag: 0, isMalformed: false };
  let document = null;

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

  return {
    write(bytes) {
      if (state.isMalformed) return;
      const text = decoder.decode(bytes, { stream: true });
      state.lengthSinceTag += text.length;
      parser.write(text);
      if (state.lengthSinceTag > MAX_TOKEN_LENGTH) {
        throw createUnsafeXmlError(`A token exceeds the limit of ${MAX_TOKEN_LENGTH} characters`);
      }
    },

    end() {
      parser.end();
      const drafts = document?.buildDrafts(state.isMalformed) ?? [];
      return { drafts, isTruncated: state.isMalformed };
    },
  };
}

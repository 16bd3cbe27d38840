import { decode } from 'saxen';
import { LapwingError } from '../../LapwingError.js';

/** Follows appendix F of the XML specification: the byte pattern, then the declaration. */
function getEncoding(head) {
  if ((head[0] === 0xff && head[1] === 0xfe) || (head[0] > 0 && head[1] === 0)) return 'utf-16le';
  if ((head[0] === 0xfe && head[1] === 0xff) || (head[0] === 0 && head[1] > 0)) return 'utf-16be';
  const declaration = /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf)([\w.:-]+)/i;
  return declaration.exec(String.fromCharCode.apply(null, head))?.[1] ?? 'utf-8';
}

/** Returns a TextDecoder for the document that starts with the bytes `head`. */
export function createXmlTextDecoder(head) {
  const encoding = getEncoding(head);
  try {
    return new TextDecoder(encoding);
  } catch (cause) {
    const options = { details: { encoding }, cause };
    throw new LapwingError('unsupported_encoding', `Unknown encoding ${encoding}`, options);
  }
}

export const isXml = head => /^\s*(<|$)/.test(createXmlTextDecoder(head).decode(head));

// saxen's `decode` truncates code points above U+FFFF, which is where emoji are.
const decodeSupplementaryCharacters = text =>
  text.replace(/&#(x[\da-f]{5,6}|\d{5,7});/gi, (reference, digits) => {
    const codePoint = Number(`0${digits}`);
    return codePoint > 0xffff && codePoint <= 0x10ffff
      ? String.fromCodePoint(codePoint)
      : reference;
  });

// Some apps write what the user typed without escaping it, as in `<name>Sunday <3</name>`.
const UNESCAPED_TEXT_PATTERN = /<(name|desc|cmt|notes)>([^<]*(?:<(?![!?]|\/?\1\b)[^<]*)+)<\/\1>/gi;
const FINAL_TEXT_PATTERN = /<(name|desc|cmt|notes)>(?![^]*?<\/\1\b[^<]*<)/i;

/** Escapes each "<" inside the free-text elements of `markup`. */
export const escapeFreeText = markup =>
  markup.replace(
    UNESCAPED_TEXT_PATTERN,
    (_, tagName, text) => `<${tagName}>${text.replaceAll('<', '&lt;')}</${tagName}>`,
  );

/** The index of the last tag of `markup`, or of the free-text element that it is part of, or -1. */
export function findUnfinishedMarkup(markup) {
  return FINAL_TEXT_PATTERN.exec(markup)?.index ?? markup.lastIndexOf('<');
}

/** Returns raw XML content as plain text, or null when it is blank. */
export function parseText(rawText = '') {
  const text = decode(decodeSupplementaryCharacters(rawText));
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim() || null;
}

/** Returns NaN unless `text` is a finite number, with a decimal point or a decimal comma. */
export function parseNumber(text = '') {
  if (text === '') return NaN;
  let value = +text;
  if (value !== value) value = +text.replace(',', '.');
  if (value === 0) return text.trim() === '' ? NaN : 0;
  return value - value === 0 ? value : NaN;
}

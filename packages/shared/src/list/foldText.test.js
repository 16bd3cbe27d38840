import { expect, test } from 'vitest';
import { foldText, splitSearchWords } from './foldText.js';

test.each([
  ['Évian', 'evian'],
  ['E\u0301vian', 'evian'],
  ['Straße', 'STRASSE'],
  ['Tromsø', 'TROMSO'],
  ['Łódź', 'lodz'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['Đà Nẵng', 'da nang'],
  ['ΔΡΌΜΟΣ', 'δρομος'],
  ['Ёлка', 'ЕЛКА'],
  ['جَرْي', 'جري'],
  ['ﾗﾝﾆﾝｸﾞ１０', 'ランニング10'],
  ['Mum’s “run”', 'mum\'s "run"'],
  ['two\nlines\u0000', 'two lines '],
])('%j and %j fold to the same text', (text, otherText) => {
  expect(foldText(text)).toBe(foldText(otherText));
});

test.each([
  ['がけ', 'かけ'],
  ['दिन', 'दान'],
  ['한강', '하'],
])('%j does not contain %j', (text, word) => {
  expect(foldText(text)).not.toContain(foldText(word));
});

test('search words are split at any white space and occur once', () => {
  expect(splitSearchWords('  Hill\u3000hill\t100% ')).toEqual(['hill', '100%']);
});

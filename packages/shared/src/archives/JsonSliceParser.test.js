import fc from 'fast-check';
import { expect, it } from 'vitest';
import { JsonSliceParser } from './JsonSliceParser.js';

// A write that ends in this much whitespace, or follows it, makes the parser cut a slice.
const PADDING = ' '.repeat(2 ** 16);

function parseParts(parts) {
  const parser = new JsonSliceParser();
  for (const part of parts) parser.write(part);
  parser.end();
  return parser.root;
}

it('agrees with JSON.parse wherever the text is cut', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'[]{},:"\\a1') });
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.oneof(textArbitrary, fc.integer(), fc.constant(null)),
      fc.array(tie('value'), { maxLength: 4 }),
      fc.dictionary(fc.oneof(textArbitrary, fc.constant('__proto__')), tie('value'), {
        maxKeys: 4,
      }),
    ),
  }));
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), fc.nat(5000), (items, partLength) => {
      const itemsText = JSON.stringify(items, null, partLength % 2);
      const text = `{"list":[${`${itemsText},`.repeat(150_000 / itemsText.length + 1)}0]}`;
      const parts = text.match(new RegExp(`[^]{1,${partLength + 500}}`, 'g'));
      expect(JSON.stringify(parseParts(parts)) === JSON.stringify(JSON.parse(text))).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('reads a bare NaN as null, also where a part ends inside it', () => {
  expect(parseParts([`["NaN",${PADDING}1, N`, 'aN]'])).toEqual(['NaN', 1, null]);
});

it.each([[`[[1,${PADDING}`], [`[{"a":1${PADDING}`, ']]'], [`[1]${PADDING}`, '[2]'], ['']])(
  'refuses the unbalanced text %#',
  (...parts) => {
    expect(() => parseParts(parts)).toThrow(expect.objectContaining({ code: 'damaged_file' }));
  },
);

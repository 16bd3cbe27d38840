import { readActivityFile } from '@lapwing/test/support/import/readActivityFile.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const CHILD_LAYOUTS = [
  '<ele>#</ele>',
  '\n  <ele> # </ele>\n',
  '<ele/>',
  '<ele></ele>',
  'stray text',
  '<name>a > b</name>',
  '<link href="a>b.#"/>',
  '<extensions><x.y:hr>#</x.y:hr><grade>#</grade></extensions>',
  '<extensions><hr><Value>#</Value></hr><power unit="W">#</power></extensions>',
  '<wstxns#:hr xmlns:wstxns#="a">#</wstxns#:hr>',
  '<power><unit/> </power>',
  '<power><unit/>#</power>',
  '<cad><![CDATA[#]]></cad>',
];
const SEPARATORS = ['', '\n', '</trkseg><trkseg>', '<!-- <trkpt lat="9" lon="9"></trkpt> -->'];

const pointArbitrary = fc.record({
  attributes: fc.constantFrom('lat="#" lon="2"', 'lon="#" lat="2"', "lat='#' lon='2'"),
  children: fc.subarray(CHILD_LAYOUTS, { maxLength: 2 }),
  separator: fc.constantFrom(...SEPARATORS),
  values: fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 2, maxLength: 4 }),
});

function buildDocument(layouts, comment) {
  let timeMs = Date.UTC(2026, 4, 3);
  const points = layouts.flatMap(({ attributes, children, separator, values }) =>
    values.map(value => {
      const time = `<time>${new Date((timeMs += 1000)).toISOString()}</time>`;
      return `<trkpt ${attributes}>${comment}${time}${children.join('')}</trkpt>${separator}`.replaceAll(
        '#',
        value,
      );
    }),
  );
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

function readTrack(text, chunkSize) {
  const { drafts, isTruncated } = readActivityFile(text, chunkSize);
  return { series: drafts[0].series, pauses: drafts[0].pauses, isTruncated };
}

// A comment inside a point keeps every template from matching it.
it('reads any mix of point layouts by template as saxen does', () => {
  const layoutsArbitrary = fc.array(pointArbitrary, { minLength: 1, maxLength: 12 });
  const property = fc.property(
    layoutsArbitrary,
    fc.integer({ min: 200, max: 5000 }),
    (layouts, chunkSize) => {
      expect(readTrack(buildDocument(layouts, ''), chunkSize)).toEqual(
        readTrack(buildDocument(layouts, '<!---->')),
      );
    },
  );
  fc.assert(property, { seed: 20_260_503, numRuns: 200 });
});

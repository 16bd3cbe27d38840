import { describe, expect, it } from 'vitest';
import { groupLines, listDistanceMarks, listVertices } from './trackGeometry.js';

const listIndexes = lines => lines.map(line => line.map(vertex => vertex.index));

describe('track geometry', () => {
  it('continues longitudes across the date line instead of circling the globe', () => {
    const vertices = listVertices({ lat: [-16, -16, -16], lon: [179.5, -179.5, 179.75] });
    expect(vertices.map(vertex => vertex.lng)).toEqual([179.5, 180.5, 179.75]);
  });

  it('keeps a break whose own point has no position', () => {
    const column = [1, 2, null, 4, 5];
    const vertices = listVertices({ lat: column, lon: column, isBreak: [0, 0, 1, 0, 0] });
    expect(listIndexes(groupLines(vertices, () => 'blue').get('blue'))).toEqual([
      [0, 1],
      [3, 4],
    ]);
  });

  it('joins lines of different colours at a shared vertex', () => {
    const vertices = listVertices({ lat: [1, 2, 3, 4], lon: [1, 2, 3, 4] });
    const linesByColor = groupLines(vertices, ({ index }) => (index === 2 ? 'red' : 'blue'));
    expect(listIndexes(linesByColor.get('red'))).toEqual([[1, 2]]);
    expect(listIndexes(linesByColor.get('blue')).at(-1)).toEqual([2, 3]);
  });

  it('interpolates a mark for each kilometre', () => {
    const vertices = listVertices({ lat: [0, 5, 25], lon: [0, 0, 0], distM: [0, null, 2500] });
    expect(listDistanceMarks(vertices, 1000)).toEqual([
      { lat: 10, lng: 0, unitCount: 1 },
      { lat: 20, lng: 0, unitCount: 2 },
    ]);
  });

  it('marks each 100 yards of a swim', () => {
    const vertices = listVertices({ lat: [0, 1], lon: [0, 0], distM: [95, 280] });
    expect(listDistanceMarks(vertices, 0.9144).map(mark => mark.unitCount)).toEqual([200, 300]);
  });
});

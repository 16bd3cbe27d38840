import { getWorldShift } from './heatGeometry.js';

// A view whose busiest pixel has fewer passes does not reach the end of the ramp.
const MIN_TOP_COUNT = 12;
// A route smaller than a line's width is drawn as a dot with the weight of this many pixels.
const DOT_WEIGHT = 6;
// A vertex within this many line radii of the previous one changes nothing visible.
const MIN_EDGE_RATIO = 3;

/** `[{offset, weight}]` of a disc in rows of `width`, scaled so that a line's centre sums to 1. */
function buildKernel(radius, width) {
  const extent = Math.ceil(radius - 0.5);
  const kernel = [];
  for (let y = -extent; y <= extent; y++) {
    for (let x = -extent; x <= extent; x++) {
      const coverage = Math.min(1, radius + 0.5 - Math.hypot(x, y));
      if (coverage > 0) kernel.push({ offset: y * width + x, weight: coverage / (2 * radius) });
    }
  }
  return { kernel, extent };
}

/**
 * Counts the passes over each pixel. A canvas could only blend colours, which saturates after a few
 * dozen routes and strokes them far more slowly. `scale` is pixels for each world unit, and `left` and
 * `top` are in pixels.
 */
export class HeatRaster {
  constructor({ left, top, width, height, scale, lineRadius }) {
    Object.assign(this, { left, top, width, height, scale, lineRadius });
    this.counts = new Float32Array(width * height);
    this.points = new Float64Array(0);
  }

  /** Adds `line`, and returns whether it touches a pixel at least `margin` from each edge. */
  addLine(line, margin) {
    const { width, height, scale, top } = this;
    const left = this.left - scale * getWorldShift(line, (this.left + width / 2) / scale);
    const [minX, maxX] = [line.minX * scale - left, line.maxX * scale - left];
    const [minY, maxY] = [line.minY * scale - top, line.maxY * scale - top];
    if (maxX < 0 || maxY < 0 || minX >= width || minY >= height) return false;
    if (maxX - minX + (maxY - minY) < 2 * this.lineRadius)
      return this.addEdges(Float64Array.of(minX, minY, minX + 1, minY), 2, margin, DOT_WEIGHT);

    const { coordinates } = line;
    if (this.points.length < coordinates.length)
      this.points = new Float64Array(2 * coordinates.length);
    const { points } = this;
    const minEdgeLength = MIN_EDGE_RATIO * this.lineRadius;
    points[0] = coordinates[0] * scale - left;
    points[1] = coordinates[1] * scale - top;
    let endIndex = 0;
    let step = 2;
    // The next vertex overwrites one that is too close, since a branch here is often mispredicted.
    for (let index = 2; index < coordinates.length; index += 2) {
      endIndex += step;
      const x = (points[endIndex] = coordinates[index] * scale - left);
      const y = (points[endIndex + 1] = coordinates[index + 1] * scale - top);
      const length = Math.abs(x - points[endIndex - 2]) + Math.abs(y - points[endIndex - 1]);
      step = (length >= minEdgeLength) << 1;
    }
    return this.addEdges(points, endIndex, margin, 1);
  }

  /** Steps along each edge's major axis `u`, and shares a step between two pixels on the minor axis `v`. */
  addEdges(points, endIndex, margin, edgeWeight) {
    const { counts, width, height } = this;
    let isVisible = false;
    for (let index = 0; index < endIndex; index += 2) {
      const axis =
        (Math.abs(points[index + 2] - points[index]) <
          Math.abs(points[index + 3] - points[index + 1])) |
        0;
      const fromU = points[index + axis];
      const toU = points[index + 2 + axis];
      const sizeU = width + axis * (height - width);
      const startU = Math.min(sizeU, Math.max(0, Math.ceil(Math.min(fromU, toU)))) | 0;
      const endU = Math.max(0, Math.min(sizeU, Math.ceil(Math.max(fromU, toU)))) | 0;
      const fromV = points[index + 1 - axis];
      const toV = points[index + 3 - axis];
      const lastV = width + height - sizeU - 1;
      if (startU >= endU || (fromV < 0 && toV < 0) || (fromV > lastV && toV > lastV)) continue;

      const strideU = 1 + axis * (width - 1);
      const strideV = width + 1 - strideU;
      const slope = (toV - fromV) / (toU - fromU);
      const weight = edgeWeight * Math.sqrt(1 + slope * slope);
      for (let u = startU, v = fromV + slope * (startU - fromU); u < endU; u++, v += slope) {
        if (v < 0 || v >= lastV) continue;
        const pixelIndex = (Math.imul(u, strideU) + Math.imul(v, strideV)) | 0;
        const share = (v - (v | 0)) * weight;
        counts[pixelIndex] += weight - share;
        counts[pixelIndex + strideV] += share;
        isVisible ||= u >= margin && u < sizeU - margin && v >= margin && v <= lastV - margin;
      }
    }
    return isVisible;
  }

  /**
   * Returns RGBA pixels, yielding after each row. `palette` has `[red, green, blue]` from one pass to the
   * most, on a logarithmic scale. A fraction of a pass, at a line's edge, is transparent in proportion.
   */
  *paintPixels(palette) {
    const { counts, width, height } = this;
    const { kernel, extent } = buildKernel(this.lineRadius, width);
    const passCounts = new Float32Array(counts.length);
    const pixels = new Uint8ClampedArray(4 * counts.length);
    let topCount = MIN_TOP_COUNT;

    function widenRow(startIndex) {
      for (let index = startIndex + extent; index < startIndex + width - extent; index++) {
        const count = counts[index];
        if (count === 0) continue;
        for (const { offset, weight } of kernel) passCounts[index + offset] += count * weight;
        if (passCounts[index] > topCount) topCount = passCounts[index];
      }
    }

    function colorRow(startIndex) {
      const levelScale = (palette.length - 1) / Math.log(topCount);
      for (let index = startIndex; index < startIndex + width; index++) {
        const count = passCounts[index];
        if (count === 0) continue;
        const color =
          palette[count > 1 ? (Math.log(Math.min(count, topCount)) * levelScale) | 0 : 0];
        pixels[4 * index] = color[0];
        pixels[4 * index + 1] = color[1];
        pixels[4 * index + 2] = color[2];
        pixels[4 * index + 3] = 255 * count;
      }
    }

    for (let y = extent; y < height - extent; y++) yield widenRow(y * width);
    for (let y = 0; y < height; y++) yield colorRow(y * width);
    return pixels;
  }
}

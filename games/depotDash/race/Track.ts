import type { Layout } from './layouts';
import {
  getModulo,
  interpolate,
  measureDistance,
  movePoint,
  normalizeAngle,
  type Point,
} from './math';

export const ROAD_HALF_WIDTH = 68;

const TARGET_SAMPLE_SPACING = 8;
const SMOOTHING_PASS_COUNT = 6;
const LOCATE_STEP_COUNT = 4;

export interface Pose extends Point {
  /** Radians clockwise from the x axis. */
  heading: number;
}

/** A position relative to the centre line. `distance` keeps growing from lap to lap. */
export interface TrackPosition {
  distance: number;
  offset: number;
}

/** A closed centre line, sampled at equal distances. */
export class Track {
  readonly samples: readonly Point[];
  readonly length: number;

  constructor(readonly layout: Layout) {
    let outline = layout.points.map(([x, y]) => ({ x, y }));
    for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) outline = cutCorners(outline);
    this.length = outline.reduce(
      (sum, point, index) => sum + measureDistance(point, getCyclic(outline, index + 1)),
      0,
    );
    this.samples = resampleOutline(outline, this.length);
  }

  getPose({ distance, offset }: TrackPosition): Pose {
    const spacing = this.length / this.samples.length;
    const index = Math.floor(distance / spacing);
    const ratio = distance / spacing - index;
    const startHeading = this.getSampleHeading(index);
    const turn = normalizeAngle(this.getSampleHeading(index + 1) - startHeading);
    const heading = startHeading + turn * ratio;
    const centre = mixPoints(
      getCyclic(this.samples, index),
      getCyclic(this.samples, index + 1),
      ratio,
    );
    return { ...movePoint(centre, heading + Math.PI / 2, offset), heading };
  }

  /** Projects `point` on the centre line, starting from the estimate `nearDistance`. */
  locatePoint(point: Point, nearDistance: number): TrackPosition {
    let distance = nearDistance;
    let offset = 0;
    for (let step = 0; step < LOCATE_STEP_COUNT; step++) {
      const { x, y, heading } = this.getPose({ distance, offset: 0 });
      distance += (point.x - x) * Math.cos(heading) + (point.y - y) * Math.sin(heading);
      offset = (point.y - y) * Math.cos(heading) - (point.x - x) * Math.sin(heading);
    }
    return { distance, offset };
  }

  getBounds(margin: number): Point & { width: number; height: number } {
    const xs = this.samples.map(({ x }) => x);
    const ys = this.samples.map(({ y }) => y);
    const x = Math.min(...xs) - margin;
    const y = Math.min(...ys) - margin;
    return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
  }

  private getSampleHeading(index: number): number {
    const before = getCyclic(this.samples, index - 1);
    const after = getCyclic(this.samples, index + 1);
    return Math.atan2(after.y - before.y, after.x - before.x);
  }
}

function getCyclic(points: readonly Point[], index: number): Point {
  return points[getModulo(index, points.length)] as Point;
}

function mixPoints(from: Point, to: Point, ratio: number): Point {
  return { x: interpolate(from.x, to.x, ratio), y: interpolate(from.y, to.y, ratio) };
}

/** One pass of Chaikin's algorithm. */
function cutCorners(points: readonly Point[]): Point[] {
  return points.flatMap((point, index) => [
    mixPoints(point, getCyclic(points, index - 1), 0.25),
    mixPoints(point, getCyclic(points, index + 1), 0.25),
  ]);
}

function resampleOutline(outline: readonly Point[], length: number): Point[] {
  const sampleCount = Math.round(length / TARGET_SAMPLE_SPACING);
  const spacing = length / sampleCount;
  const samples: Point[] = [];
  let segmentStart = 0;
  outline.forEach((from, index) => {
    const to = getCyclic(outline, index + 1);
    const segmentLength = measureDistance(from, to);
    while (
      samples.length < sampleCount &&
      samples.length * spacing < segmentStart + segmentLength
    ) {
      samples.push(mixPoints(from, to, (samples.length * spacing - segmentStart) / segmentLength));
    }
    segmentStart += segmentLength;
  });
  return samples;
}

export interface Point {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Moves `value` towards `target` exponentially, by the same amount at any frame rate. */
export function easeTowards(value: number, target: number, rate: number, seconds: number): number {
  return interpolate(value, target, 1 - Math.exp(-rate * seconds));
}

/** Returns the remainder in [0, divisor), also for a negative value. */
export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Returns the equivalent angle in [-π, π). */
export function normalizeAngle(angle: number): number {
  return getModulo(angle + Math.PI, 2 * Math.PI) - Math.PI;
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  return { x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns a Park-Miller generator of numbers in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

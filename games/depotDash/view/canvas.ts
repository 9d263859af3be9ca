import type { Point } from '../race/math';
import type { Pose } from '../race/Track';

export type Context = CanvasRenderingContext2D;
export type Box = readonly [x: number, y: number, width: number, height: number];

export function getContext(canvas: HTMLCanvasElement): Context {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2D context');
  return context;
}

/** Runs `draw` with the origin at `pose` and the x axis along its heading. */
export function drawAtPose(context: Context, pose: Pose, draw: () => void): void {
  context.save();
  context.translate(pose.x, pose.y);
  context.rotate(pose.heading);
  draw();
  context.restore();
}

/** Uses arcTo, because the WebView of an old phone has no roundRect. */
export function fillBox(context: Context, color: string, box: Box, radius = 0): void {
  const [x, y, width, height] = box;
  context.fillStyle = color;
  if (radius === 0) return context.fillRect(x, y, width, height);
  context.beginPath();
  context.moveTo(x + radius, y);
  context.arcTo(x + width, y, x + width, y + height, radius);
  context.arcTo(x + width, y + height, x, y + height, radius);
  context.arcTo(x, y + height, x, y, radius);
  context.arcTo(x, y, x + width, y, radius);
  context.fill();
}

export function fillCircle(
  context: Context,
  fill: string | CanvasGradient,
  { x, y }: Point,
  radius: number,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Fills a circle of light that fades to nothing. `color` has the form #rrggbb. */
export function fillGlow(context: Context, color: string, centre: Point, radius: number): void {
  const glow = context.createRadialGradient(centre.x, centre.y, 0, centre.x, centre.y, radius);
  glow.addColorStop(0, `${color}55`);
  glow.addColorStop(1, `${color}00`);
  fillCircle(context, glow, centre, radius);
}

export function strokeLoop(
  context: Context,
  points: readonly Point[],
  color: string,
  width: number,
  dashes: number[] = [],
): void {
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
  context.closePath();
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineJoin = 'round';
  context.setLineDash(dashes);
  context.stroke();
  context.setLineDash([]);
}

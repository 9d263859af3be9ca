import type { Item } from '../race/Race';
import { TRAILER_LENGTH, type TruckPose } from '../race/Truck';
import { drawAtPose, fillBox, fillCircle, fillGlow, type Context } from './canvas';
import { palette } from './palette';

const ORIGIN = { x: 0, y: 0 };
const CONE_FLIGHT_SECONDS = 0.5;

/** Draws a trailer whose hitch is at the origin, facing along the x axis. */
export function drawTrailer(context: Context, color: string): void {
  const tailX = -TRAILER_LENGTH;
  fillBox(context, palette.shadow, [tailX - 2, -12.5, TRAILER_LENGTH + 7, 25], 4);
  for (const x of [4, 11.5]) fillBox(context, palette.black, [tailX + x, -11.5, 6.5, 23], 1.5);
  fillBox(context, palette.white, [tailX, -10, TRAILER_LENGTH + 4, 20], 2);
  for (let x = tailX + 6; x < 0; x += 6) fillBox(context, '#d5dddd', [x, -10, 0.8, 20]);
  fillBox(context, color, [tailX, -3.5, TRAILER_LENGTH + 4, 7]);
  for (const y of [-9.5, 4.5]) fillBox(context, palette.red, [tailX - 1.2, y, 1.8, 5]);
}

export function drawTruck(context: Context, truck: TruckPose, color: string): void {
  drawAtPose(context, truck, () => {
    drawHeadlights(context);
    fillBox(context, palette.shadow, [2, -12, 24, 24], 6);
    fillBox(context, palette.black, [-7, -10.5, 8, 21], 1.5);
    fillBox(context, palette.concrete, [-8, -5, 18, 10]);
    fillBox(context, palette.black, [17, -13, 2, 26], 1);
    fillBox(context, color, [7, -10, 17, 20], 4);
    fillBox(context, palette.highlight, [8.5, -7, 8, 14], 2);
    fillBox(context, '#12302f', [18, -8, 4, 16], 1.5);
    for (const y of [-8.5, 4.5]) fillBox(context, '#fff9e0', [22.8, y, 1.8, 4]);

    context.rotate(truck.articulation);
    if (truck.isBoosting) drawBoostFlames(context);
    drawTrailer(context, color);
  });
}

function drawHeadlights(context: Context): void {
  const beam = context.createLinearGradient(24, 0, 125, 0);
  beam.addColorStop(0, '#fff3c455');
  beam.addColorStop(1, '#fff3c400');
  context.fillStyle = beam;
  context.beginPath();
  context.moveTo(24, -8);
  context.lineTo(125, -34);
  context.lineTo(125, 34);
  context.lineTo(24, 8);
  context.fill();
}

function drawBoostFlames(context: Context): void {
  for (const y of [-6, 6]) {
    const length = 20 + Math.random() * 14;
    fillBox(context, palette.orange, [-TRAILER_LENGTH - length, y - 3, length + 4, 6], 3);
    fillBox(context, '#fff3c4', [-TRAILER_LENGTH - length / 2, y - 1.5, length / 2, 3], 1.5);
  }
}

/** `uprightHeading` is the heading that points to the right of the screen. */
export function drawItem(context: Context, item: Item, time: number, uprightHeading: number): void {
  const secondsSinceHit = item.hitTime === undefined ? 0 : time - item.hitTime;
  if (secondsSinceHit > CONE_FLIGHT_SECONDS) return;
  const heading = item.kind === 'oil' ? 0 : uprightHeading;
  drawAtPose(context, { x: item.x, y: item.y, heading }, () => {
    const progress = secondsSinceHit / CONE_FLIGHT_SECONDS;
    context.globalAlpha = 1 - progress;
    context.translate(0, -170 * progress);
    context.scale(1 + progress, 1 + progress);
    if (item.kind === 'oil') drawOil(context);
    else if (item.kind === 'cone') drawCone(context, progress);
    else drawFuelCan(context, time);
  });
}

function drawOil(context: Context): void {
  fillCircle(context, '#06090c', ORIGIN, 17);
  fillCircle(context, '#06090c', { x: 13, y: 8 }, 12);
  fillCircle(context, '#06090c', { x: -13, y: -7 }, 11);
  fillGlow(context, '#a9b6ff', { x: -4, y: -3 }, 15);
  fillGlow(context, '#f59ce0', { x: 10, y: 7 }, 10);
}

function drawCone(context: Context, spin: number): void {
  context.rotate(spin * 9);
  fillBox(context, '#c85a17', [-7, -7, 14, 14], 2.5);
  fillCircle(context, palette.orange, ORIGIN, 6);
  fillCircle(context, palette.white, ORIGIN, 4);
  fillCircle(context, palette.orange, ORIGIN, 2.2);
}

function drawFuelCan(context: Context, time: number): void {
  fillGlow(context, palette.teal, ORIGIN, 27 + 3 * Math.sin(time * 6));
  fillBox(context, palette.teal, [-8, -9, 16, 20], 3);
  fillBox(context, palette.teal, [2, -13, 5, 5], 1);
  context.fillStyle = palette.black;
  context.fill(new Path2D('M1.5 -6-4 2h3.5l-1 6L4 0H.5z'));
}

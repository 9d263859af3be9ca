import { measureDistance, type Point } from '../race/math';
import { ROAD_HALF_WIDTH, type Track } from '../race/Track';
import { drawAtPose, fillBox, fillCircle, type Context } from './canvas';
import { palette } from './palette';
import { drawTrailer } from './sprites';

type Random = () => number;
type Prop = {
  radius: number;
  attemptCount: number;
  draw: (context: Context, random: Random) => void;
};

const TRACK_CLEARANCE = ROAD_HALF_WIDTH + 16;

/** Largest first, so that the small props fill the gaps. */
const PROPS: readonly Prop[] = [
  { radius: 122, attemptCount: 60, draw: drawWarehouse },
  { radius: 62, attemptCount: 260, draw: drawContainerStack },
  { radius: 54, attemptCount: 420, draw: drawTrailerBay },
  { radius: 22, attemptCount: 900, draw: drawTree },
];

/** Scatters buildings, cargo and trees within `margin` of the track's bounds, clear of the road. */
export function drawScenery(context: Context, track: Track, margin: number, random: Random): void {
  const bounds = track.getBounds(margin);
  const placedProps: (Point & { radius: number })[] = [];
  for (const { radius, attemptCount, draw } of PROPS) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      const x = bounds.x + radius + random() * (bounds.width - 2 * radius);
      const y = bounds.y + radius + random() * (bounds.height - 2 * radius);
      const isClearOf = (point: Point, gap: number) =>
        measureDistance({ x, y }, point) > radius + gap;
      if (!placedProps.every((prop) => isClearOf(prop, prop.radius))) continue;
      if (!track.samples.every((sample) => isClearOf(sample, TRACK_CLEARANCE))) continue;
      placedProps.push({ x, y, radius });
      const heading = (Math.floor(random() * 4) * Math.PI) / 2;
      drawAtPose(context, { x, y, heading }, () => draw(context, random));
    }
  }
}

function pickContainerColor(random: Random): string {
  return palette.containers[Math.floor(random() * palette.containers.length)] as string;
}

function drawWarehouse(context: Context, random: Random): void {
  fillBox(context, palette.concrete, [-92, -82, 184, 164], 8);
  for (let x = -60; x <= 60; x += 30) {
    fillBox(context, palette.amber, [x - 15, 18, 1.5, 54]);
    const pose = { x, y: 70, heading: Math.PI / 2 };
    if (random() < 0.6)
      drawAtPose(context, pose, () => drawTrailer(context, pickContainerColor(random)));
  }
  fillBox(context, palette.shadow, [-80, -70, 168, 94], 3);
  fillBox(context, '#6d7c7f', [-84, -74, 168, 92], 3);
  fillBox(context, palette.highlight, [-84, -74, 168, 46]);
  for (let x = -78; x < 84; x += 8) fillBox(context, palette.shadow, [x, -74, 0.8, 92]);
  for (let x = -64; x < 64; x += 36) fillBox(context, '#bfe6e8', [x, -60, 20, 12], 1.5);
  fillBox(context, pickContainerColor(random), [-84, 12, 168, 6]);
}

function drawContainerStack(context: Context, random: Random): void {
  fillBox(context, palette.concrete, [-42, -48, 84, 96], 6);
  for (let y = -42; y < 40; y += 21.5) {
    const length = random() < 0.25 ? 36 : 70;
    fillBox(context, palette.shadow, [-33, y + 2.5, length, 19], 1);
    fillBox(context, pickContainerColor(random), [-35, y, length, 19], 1);
    for (let x = -32; x < length - 37; x += 4) {
      fillBox(context, palette.highlight, [x, y + 2, 1.4, 15]);
    }
  }
}

function drawTrailerBay(context: Context, random: Random): void {
  fillBox(context, palette.concrete, [-36, -44, 72, 88], 6);
  for (const y of [-39, -13, 13, 39]) fillBox(context, palette.amber, [-30, y - 0.6, 60, 1.2]);
  for (const y of [-26, 0, 26]) {
    if (random() > 0.8) continue;
    drawAtPose(context, { x: 23, y, heading: 0 }, () =>
      drawTrailer(context, pickContainerColor(random)),
    );
  }
}

function drawTree(context: Context, random: Random): void {
  const size = 0.65 + random() * 0.35;
  context.scale(size, size);
  palette.foliage.forEach((color, layer) => {
    for (let index = 0; index < 6; index++) {
      const angle = index + random();
      const spread = 11 - layer * 3;
      const centre = { x: Math.cos(angle) * spread, y: Math.sin(angle) * spread };
      fillCircle(context, color, centre, 12 - layer * 3);
    }
  });
}

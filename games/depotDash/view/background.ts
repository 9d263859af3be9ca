import { createRandom } from '../race/math';
import { getGridPosition } from '../race/Race';
import { ROAD_HALF_WIDTH, type Track } from '../race/Track';
import {
  drawAtPose,
  fillBox,
  fillCircle,
  fillGlow,
  getContext,
  strokeLoop,
  type Box,
  type Context,
} from './canvas';
import { palette } from './palette';
import { drawScenery } from './scenery';

const MARGIN = 300;
/** About 28 MB, which a cheap phone can keep as one texture. */
const MAX_PIXEL_COUNT = 7_000_000;
const MAX_SCALE = 2;
const ROAD_WIDTH = 2 * ROAD_HALF_WIDTH;
const LAMP_SPACING = 330;
const SCENERY_SEED = 20_240_611;

export interface Background {
  canvas: HTMLCanvasElement;
  /** Where the canvas lies in the world. */
  box: Box;
}

/** Draws everything that never moves, once, so that a frame costs one image copy. */
export function renderBackground(track: Track): Background {
  const { x, y, width, height } = track.getBounds(MARGIN);
  const scale = Math.min(MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const canvas = document.createElement('canvas');
  canvas.width = width * scale;
  canvas.height = height * scale;
  const context = getContext(canvas);
  context.scale(scale, scale);
  context.translate(-x, -y);

  const random = createRandom(SCENERY_SEED);
  fillBox(context, palette.grass, [x, y, width, height]);
  for (let index = 0; index < (width * height) / 1500; index++) {
    fillBox(context, palette.grassPatch, [x + random() * width, y + random() * height, 7, 3]);
  }
  drawScenery(context, track, MARGIN, random);
  drawRoad(context, track, random);
  drawStartLine(context, track);
  drawLamps(context, track);
  return { canvas, box: [x, y, width, height] };
}

function drawRoad(context: Context, track: Track, random: () => number): void {
  const { samples, length } = track;
  const fitDash = (dash: number) => length / Math.round(length / dash / 2) / 2;
  strokeLoop(context, samples, palette.shadow, ROAD_WIDTH + 28);
  strokeLoop(context, samples, palette.white, ROAD_WIDTH + 16);
  strokeLoop(context, samples, palette.red, ROAD_WIDTH + 16, [fitDash(26)]);
  strokeLoop(context, samples, palette.black, ROAD_WIDTH + 3);
  strokeLoop(context, samples, palette.road, ROAD_WIDTH);
  for (let distance = 0; distance < length; distance += 1.5) {
    const { x, y } = track.getPose({ distance, offset: (random() - 0.5) * (ROAD_WIDTH - 8) });
    fillBox(context, palette.roadSpeckle, [x, y, 2, 2]);
  }
  strokeLoop(context, samples, palette.amber, 2.5, [fitDash(24)]);
}

function drawStartLine(context: Context, track: Track): void {
  const columnCount = 14;
  const size = ROAD_WIDTH / columnCount;
  drawAtPose(context, track.getPose({ distance: 0, offset: -ROAD_HALF_WIDTH }), () => {
    for (let row = 0; row < 3; row++) {
      for (let column = 0; column < columnCount; column++) {
        const color = (row + column) % 2 === 0 ? palette.white : palette.black;
        fillBox(context, color, [row * size, column * size, size, size]);
      }
    }
  });
  for (let index = 0; index < 8; index++) {
    drawAtPose(context, track.getPose(getGridPosition(index)), () =>
      fillBox(context, palette.steel, [27, -12, 2, 24]),
    );
  }
}

function drawLamps(context: Context, track: Track): void {
  for (let index = 0; index < Math.floor(track.length / LAMP_SPACING); index++) {
    const side = index % 2 === 0 ? 1 : -1;
    const position = {
      distance: (index + 0.3) * LAMP_SPACING,
      offset: side * (ROAD_HALF_WIDTH + 16),
    };
    drawAtPose(context, track.getPose(position), () => {
      context.globalAlpha = 0.55;
      fillGlow(context, palette.amber, { x: 0, y: -side * 30 }, 115);
      context.globalAlpha = 1;
      fillCircle(context, palette.black, { x: 0, y: 0 }, 5);
      fillCircle(context, '#fff3dc', { x: 0, y: 0 }, 3);
    });
  }
}

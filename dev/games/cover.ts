/** Draws the cover of Depot Dash in a browser page, with the game's own sprites. */
import { selectLayout } from '@/games/depotDash/race/layouts';
import { Race } from '@/games/depotDash/race/Race';
import { Track } from '@/games/depotDash/race/Track';
import { renderBackground } from '@/games/depotDash/view/background';
import { getContext } from '@/games/depotDash/view/canvas';
import { getTruckColor } from '@/games/depotDash/view/palette';
import { drawItem, drawTruck } from '@/games/depotDash/view/sprites';

const track = new Track(selectLayout(''));
const background = renderBackground(track);
const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 600 });
const context = getContext(canvas);
const apexDistance = 0.445 * track.length;
const apex = track.getPose({ distance: apexDistance, offset: 0 });

context.translate(canvas.width / 2, canvas.height * 0.62);
context.scale(2.1, 2.1);
context.rotate(Math.PI - apex.heading);
context.translate(-apex.x, -apex.y);
context.drawImage(background.canvas, ...background.box);
new Race(track, '', ['']).items.forEach((item) =>
  drawItem(context, item, 0, apex.heading + Math.PI),
);
[
  { gap: 85, offset: 18, articulation: 0.05 },
  { gap: 5, offset: -30, articulation: 0.2 },
  { gap: -55, offset: 28, articulation: -0.3 },
  { gap: -150, offset: -20, articulation: -0.1 },
].forEach(({ gap, offset, articulation }, index) => {
  const pose = track.getPose({ distance: apexDistance + gap, offset });
  drawTruck(context, { ...pose, articulation, isBoosting: index === 1 }, getTruckColor(index));
});
document.body.append(canvas);

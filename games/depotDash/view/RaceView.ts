import type { Player } from '../../sdk';
import { easeTowards, movePoint, normalizeAngle, type Point } from '../race/math';
import type { Race } from '../race/Race';
import { TRAILER_LENGTH } from '../race/Truck';
import type { Background } from './background';
import { drawAtPose, fillBox, fillCircle, getContext, strokeLoop, type Context } from './canvas';
import { getTruckColor, palette } from './palette';
import { Sparks } from './Sparks';
import { drawItem, drawTruck } from './sprites';

const MAX_PIXEL_RATIO = 2;
/** The world area that the screen shows at least. */
const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 580;
const TRUCK_SCREEN_Y_RATIO = 0.68;
const MAX_TAG_LENGTH = 10;
const MINIMAP_WIDTH = 92;

/** Draws the race from above, rotated so that the road ahead points up. */
export class RaceView {
  private readonly context: Context;
  private readonly sparks = new Sparks();
  private readonly minimapBounds;
  private readonly minimapPoints;
  private cameraHeading: number;
  private cameraZoom = 1;

  constructor(
    private readonly canvas: HTMLCanvasElement,
    private readonly race: Race,
    private readonly background: Background,
    private readonly fontScale: number,
  ) {
    this.context = getContext(canvas);
    this.cameraHeading = race.truck.heading;
    this.minimapBounds = race.track.getBounds(0);
    this.minimapPoints = race.track.samples.filter((_, index) => index % 6 === 0);
  }

  drawFrame(players: readonly Player[], seconds: number): void {
    const { canvas, context, race } = this;
    const { clientWidth: width, clientHeight: height } = canvas;
    const pixelRatio = Math.min(MAX_PIXEL_RATIO, devicePixelRatio);
    const [pixelWidth, pixelHeight] = [
      Math.round(width * pixelRatio),
      Math.round(height * pixelRatio),
    ];
    if (canvas.width !== pixelWidth || canvas.height !== pixelHeight) {
      Object.assign(canvas, { width: pixelWidth, height: pixelHeight });
    }
    this.advanceCamera(seconds);
    this.sparks.advance(race.truck, seconds);

    context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
    fillBox(context, palette.grass, [0, 0, width, height]);
    context.save();
    const scale = Math.min(width / VIEW_WIDTH, height / VIEW_HEIGHT) * this.cameraZoom;
    context.translate(width / 2, height * TRUCK_SCREEN_Y_RATIO);
    context.scale(scale, scale);
    context.rotate(-this.cameraHeading - Math.PI / 2);
    const focus = race.track.getPose({
      distance: race.truck.distance,
      offset: race.truck.offset / 2,
    });
    context.translate(-focus.x, -focus.y);
    this.drawWorld(players);
    context.restore();
    this.drawMinimap(players, { x: width - MINIMAP_WIDTH - 22, y: 82 });
  }

  /** Following the road ahead more than the cab keeps the picture steady, and a bend in view. */
  private advanceCamera(seconds: number): void {
    const { track, truck } = this.race;
    const roadHeading = track.getPose({ distance: truck.distance + 130, offset: 0 }).heading;
    const target = roadHeading + 0.2 * normalizeAngle(truck.heading - roadHeading);
    this.cameraHeading += easeTowards(0, normalizeAngle(target - this.cameraHeading), 4, seconds);
    this.cameraZoom = easeTowards(this.cameraZoom, truck.isBoosting ? 0.86 : 1, 3, seconds);
  }

  private drawWorld(players: readonly Player[]): void {
    const { context, race, background } = this;
    const uprightHeading = this.cameraHeading + Math.PI / 2;
    context.drawImage(background.canvas, ...background.box);
    race.items.forEach((item) => drawItem(context, item, race.time, uprightHeading));
    players.forEach((player, index) => {
      const pose = race.rivals.get(player.id)?.getPose();
      if (!pose || player.hasLeft || (player.score !== undefined && race.finishTime === undefined))
        return;
      context.globalAlpha = player.hasLoaded ? 0.85 : 0.35;
      drawTruck(context, pose, getTruckColor(index));
      context.globalAlpha = 1;
      // On the grid the tags would overlap.
      if (race.time < 1) return;
      const tail = movePoint(pose, pose.heading + pose.articulation, -TRAILER_LENGTH - 14);
      drawAtPose(context, { ...tail, heading: uprightHeading }, () =>
        this.drawNameTag(player.name, getTruckColor(index)),
      );
    });
    drawTruck(context, race.truck, getTruckColor(race.playerIds.indexOf(race.playerId)));
    this.sparks.draw(context);
    if (race.time < 1) this.drawOwnTag(uprightHeading);
  }

  private drawOwnTag(heading: number): void {
    const { truck } = this.race;
    drawAtPose(this.context, { ...movePoint(truck, truck.heading, 40), heading }, () =>
      this.drawNameTag('YOU', palette.white),
    );
  }

  private drawNameTag(name: string, color: string): void {
    const { context } = this;
    const shortName = name.length <= MAX_TAG_LENGTH ? name : (name.split(' ')[0] as string);
    const label = [...shortName].slice(0, MAX_TAG_LENGTH).join('');
    context.scale(this.fontScale, this.fontScale);
    context.font = '700 8px system-ui, sans-serif';
    const width = context.measureText(label).width;
    fillBox(context, color, [-width / 2 - 4, -6.5, width + 8, 13], 6.5);
    context.fillStyle = palette.black;
    context.textAlign = 'center';
    context.fillText(label, 0, 3);
  }

  private drawMinimap(players: readonly Player[], corner: Point): void {
    const { context, race, minimapBounds: bounds } = this;
    const scale = MINIMAP_WIDTH / bounds.width;
    const panel = [
      corner.x - 10,
      corner.y - 10,
      MINIMAP_WIDTH + 20,
      bounds.height * scale + 20,
    ] as const;
    fillBox(context, 'rgba(11, 18, 19, 0.78)', panel, 12);
    context.translate(corner.x, corner.y);
    context.scale(scale, scale);
    context.translate(-bounds.x, -bounds.y);
    strokeLoop(context, this.minimapPoints, '#6b7a7c', 4 / scale);
    players.forEach(({ id, hasLeft }, index) => {
      if (hasLeft) return;
      const point = race.track.getPose({ distance: race.getDistance(id), offset: 0 });
      if (id === race.playerId) fillCircle(context, palette.white, point, 5.5 / scale);
      fillCircle(context, getTruckColor(index), point, 3.8 / scale);
    });
  }
}

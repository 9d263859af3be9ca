import type { ItemKind } from './layouts';
import { clamp, measureDistance, movePoint, type Point } from './math';
import { RemoteTruck } from './RemoteTruck';
import type { Track, TrackPosition } from './Track';
import { Truck } from './Truck';

export const LAP_COUNT = 3;
const MAX_BOOST_CHARGE = 3;

const MAX_STEP_SECONDS = 1 / 60;
/** After a longer stall the truck resumes where it was, and loses the time. */
const MAX_FRAME_SECONDS = 0.5;
const BOOST_SECONDS = 1.2;
const SLIPSTREAM_CHARGE_PER_SECOND = 0.4;
const PICKUP_RADII: Record<ItemKind, number> = { fuel: 24, cone: 15, oil: 24 };

export interface Item extends Point {
  kind: ItemKind;
  /** The race time at which this player collected or hit it. It returns on the next lap. */
  hitTime?: number;
}

/** One player's view of a race. Times are seconds since the green light. */
export class Race {
  readonly truck: Truck;
  readonly rivals = new Map<string, RemoteTruck>();
  readonly items: Item[];
  boostCharge = 1;
  time = -Infinity;
  finishTime?: number;

  constructor(
    readonly track: Track,
    readonly playerId: string,
    readonly playerIds: readonly string[],
  ) {
    this.truck = new Truck(track, getGridPosition(playerIds.indexOf(playerId)));
    playerIds.forEach((id, index) => {
      if (id !== playerId) this.rivals.set(id, new RemoteTruck(track, getGridPosition(index)));
    });
    this.items = track.layout.items.map(([kind, lapRatio, offset]) => ({
      kind,
      ...track.getPose({ distance: lapRatio * track.length, offset }),
    }));
  }

  /** Starts at 1. */
  get lap(): number {
    return clamp(Math.floor(this.truck.distance / this.track.length) + 1, 1, LAP_COUNT);
  }

  getDistance(playerId: string): number {
    return (this.rivals.get(playerId) ?? this.truck).distance;
  }

  startBoost(): void {
    if (this.time < 0 || this.boostCharge < 1 || this.truck.isBoosting) return;
    this.boostCharge -= 1;
    this.truck.boostSeconds = BOOST_SECONDS;
  }

  advanceTo(time: number, steering: number): void {
    const frameSeconds = clamp(time - Math.max(0, this.time), 0, MAX_FRAME_SECONDS);
    const stepCount = Math.ceil(frameSeconds / MAX_STEP_SECONDS);
    for (let remainingCount = stepCount - 1; remainingCount >= 0; remainingCount--) {
      const seconds = frameSeconds / stepCount;
      this.time = time - remainingCount * seconds;
      this.advanceStep(steering, seconds);
    }
    this.time = time;
  }

  private advanceStep(steering: number, seconds: number): void {
    const { truck, lap: previousLap } = this;
    this.rivals.forEach((rival) => rival.advance(this.time, seconds));
    truck.isInSlipstream = [...this.rivals.values()].some((rival) => isInSlipstream(truck, rival));
    if (truck.isInSlipstream) this.addBoostCharge(SLIPSTREAM_CHARGE_PER_SECOND * seconds);
    truck.advance(this.finishTime === undefined ? steering : this.getAutopilotSteering(), seconds);

    const bumper = movePoint(truck, truck.heading, 12);
    for (const item of this.items) {
      if (this.lap > previousLap) item.hitTime = undefined;
      const isTouched = measureDistance(bumper, item) < PICKUP_RADII[item.kind];
      if (isTouched && item.hitTime === undefined) this.applyItem(item);
    }
    if (truck.distance >= LAP_COUNT * this.track.length) this.finishTime ??= this.time;
  }

  /** Returns the steering towards the centre line ahead, which drives the laps after the finish. */
  getAutopilotSteering(): number {
    const { x, y, heading, distance } = this.truck;
    const target = this.track.getPose({ distance: distance + 90, offset: 0 });
    return clamp(3 * Math.sin(Math.atan2(target.y - y, target.x - x) - heading), -1, 1);
  }

  private applyItem(item: Item): void {
    if (item.kind === 'oil') return this.truck.startSkid();
    item.hitTime = this.time;
    if (item.kind === 'fuel') this.addBoostCharge(1);
    else this.truck.speed *= 0.72;
  }

  private addBoostCharge(charge: number): void {
    this.boostCharge = Math.min(MAX_BOOST_CHARGE, this.boostCharge + charge);
  }
}

/** The grid has rows of four. The second row starts in the first one's slipstream. */
export function getGridPosition(index: number): TrackPosition {
  const laneOffset = [-16, 16, -47, 47][index % 4] as number;
  return { distance: -36 - Math.floor(index / 4) * 92, offset: laneOffset };
}

function isInSlipstream(follower: TrackPosition, leader: TrackPosition): boolean {
  const gap = leader.distance - follower.distance;
  return gap > 60 && gap < 240 && Math.abs(leader.offset - follower.offset) < 22;
}

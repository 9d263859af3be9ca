import { clamp, easeTowards, normalizeAngle } from './math';
import type { Track, TrackPosition } from './Track';
import { BOOST_SPEED, MAX_ARTICULATION, MAX_OFFSET, type Truck, type TruckPose } from './Truck';

/** A truck whose messages stop keeps moving for this long. */
const MAX_PREDICTION_SECONDS = 0.8;
const CORRECTION_RATE = 6;

/** The message that each player sends several times a second. `time` is race time in seconds. */
export type Snapshot = [
  time: number,
  distance: number,
  offset: number,
  trackAngle: number,
  articulation: number,
  speed: number,
  boostFlag: number,
];

export function createSnapshot(truck: Truck, track: Track, time: number): Snapshot {
  const trackAngle = normalizeAngle(truck.heading - track.getPose(truck).heading);
  const { distance, offset, articulation, speed, isBoosting } = truck;
  const values = [time, distance, offset, trackAngle, articulation, speed, Number(isBoosting)];
  return values.map((value) => Math.round(value * 1000) / 1000) as Snapshot;
}

export function isSnapshot(data: unknown): data is Snapshot {
  return Array.isArray(data) && data.length === 7 && data.every(Number.isFinite);
}

/**
 * Another player's truck, shown where it is now and not where its last message left it. The
 * prediction runs along the track, so it follows bends, and each correction is spread over time.
 */
export class RemoteTruck implements TrackPosition {
  distance: number;
  offset: number;

  private trackAngle = 0;
  private articulation = 0;
  private snapshot: Snapshot;

  constructor(
    private readonly track: Track,
    { distance, offset }: TrackPosition,
  ) {
    this.distance = distance;
    this.offset = offset;
    this.snapshot = [0, distance, offset, 0, 0, 0, 0];
  }

  receiveSnapshot(snapshot: Snapshot): void {
    if (snapshot[0] > this.snapshot[0]) this.snapshot = snapshot;
  }

  advance(raceTime: number, seconds: number): void {
    const [time, distance, offset, trackAngle, articulation, reportedSpeed] = this.snapshot;
    const age = clamp(raceTime - time, 0, MAX_PREDICTION_SECONDS);
    const speed = clamp(reportedSpeed, 0, BOOST_SPEED) * Math.cos(trackAngle);
    const ease = (value: number, target: number) =>
      easeTowards(value, target, CORRECTION_RATE, seconds);

    if (age < MAX_PREDICTION_SECONDS) this.distance += speed * seconds;
    this.distance = ease(this.distance, distance + speed * age);
    this.offset = ease(this.offset, clamp(offset, -MAX_OFFSET, MAX_OFFSET));
    this.trackAngle = ease(this.trackAngle, normalizeAngle(trackAngle));
    this.articulation = ease(
      this.articulation,
      clamp(articulation, -MAX_ARTICULATION, MAX_ARTICULATION),
    );
  }

  getPose(): TruckPose {
    const { x, y, heading } = this.track.getPose(this);
    const isBoosting = this.snapshot[6] === 1;
    return {
      x,
      y,
      heading: heading + this.trackAngle,
      articulation: this.articulation,
      isBoosting,
    };
  }
}

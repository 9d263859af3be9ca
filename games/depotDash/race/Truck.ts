import { clamp, easeTowards, movePoint, normalizeAngle } from './math';
import { ROAD_HALF_WIDTH, type Pose, type Track, type TrackPosition } from './Track';

export const TOP_SPEED = 280;
export const BOOST_SPEED = 430;
export const TRAILER_LENGTH = 50;
export const MAX_OFFSET = ROAD_HALF_WIDTH - 11;
export const MAX_ARTICULATION = 1.15;

const BARRIER_SPEED = 140;
const SLIPSTREAM_SPEED = 320;
const TURN_RATE = 2.2;
/** The truck cannot turn further from the track's direction, so nobody drives the wrong way. */
const MAX_TRACK_ANGLE = 1.1;
const TRAILER_GRIP = 4.5;
const TRAILER_GRIP_ON_OIL = 1;
/** Above 1, the trailer's tail swings to the outside of a bend at top speed. */
const TRAILER_SWING = 2;

/** What the view needs to draw a truck. The pose is that of the hitch. */
export interface TruckPose extends Pose {
  /** The trailer's heading minus the cab's. */
  articulation: number;
  isBoosting: boolean;
}

/** The physics of the local truck. It accelerates by itself. */
export class Truck implements TruckPose, TrackPosition {
  x: number;
  y: number;
  heading: number;
  distance: number;
  offset: number;
  articulation = 0;
  speed = 0;
  boostSeconds = 0;
  skidSeconds = 0;
  isInSlipstream = false;
  isScraping = false;

  private steering = 0;
  private trailerTurnRate = 0;

  constructor(
    private readonly track: Track,
    position: TrackPosition,
  ) {
    const pose = track.getPose(position);
    this.x = pose.x;
    this.y = pose.y;
    this.heading = pose.heading;
    this.distance = position.distance;
    this.offset = position.offset;
  }

  get isBoosting(): boolean {
    return this.boostSeconds > 0;
  }

  /** `steeringInput` runs from -1 (left) to 1 (right). Keep `seconds` at or below 1/60. */
  advance(steeringInput: number, seconds: number): void {
    this.boostSeconds = Math.max(0, this.boostSeconds - seconds);
    this.skidSeconds = Math.max(0, this.skidSeconds - seconds);
    this.steering = easeTowards(this.steering, steeringInput, 11, seconds);
    this.speed = easeTowards(this.speed, this.getTargetSpeed(), this.isBoosting ? 4 : 1.2, seconds);

    const trailerHeading = this.heading + this.articulation;
    const grip = this.skidSeconds > 0 ? 0.55 : 1;
    const turnRate = this.steering * TURN_RATE * grip * Math.min(1, this.speed / BARRIER_SPEED);
    this.heading += turnRate * seconds;
    Object.assign(this, movePoint(this, this.heading, this.speed * seconds));
    Object.assign(this, this.track.locatePoint(this, this.distance));

    this.isScraping = false;
    this.constrainCab(seconds);
    this.swingTrailer(trailerHeading, turnRate, seconds);
    this.constrainTrailer(seconds);
    if (this.isScraping && this.speed > BARRIER_SPEED) {
      this.speed = easeTowards(this.speed, BARRIER_SPEED, 7, seconds);
    }
  }

  /** Throws the trailer sideways, and weakens the steering for a moment. */
  startSkid(): void {
    if (this.skidSeconds === 0) this.trailerTurnRate += this.articulation < 0 ? -4 : 4;
    this.skidSeconds = 1;
  }

  private getTargetSpeed(): number {
    if (this.isBoosting) return BOOST_SPEED;
    return (
      (this.isInSlipstream ? SLIPSTREAM_SPEED : TOP_SPEED) * (1 - 0.1 * Math.abs(this.steering))
    );
  }

  /** A barrier slows the cab and turns it along the track, so a truck never gets stuck. */
  private constrainCab(seconds: number): void {
    const offset = clamp(this.offset, -MAX_OFFSET, MAX_OFFSET);
    const pose = this.track.getPose({ distance: this.distance, offset });
    const trackAngle = normalizeAngle(this.heading - pose.heading);
    let allowedAngle = clamp(trackAngle, -MAX_TRACK_ANGLE, MAX_TRACK_ANGLE);
    if (offset !== this.offset) {
      Object.assign(this, { x: pose.x, y: pose.y, offset, isScraping: true });
      if (allowedAngle * offset > 0) allowedAngle = easeTowards(allowedAngle, 0, 9, seconds);
    }
    this.heading += allowedAngle - trackAngle;
  }

  /** The trailer's turn rate lags behind that of a trailer with full grip, so it overshoots. */
  private swingTrailer(trailerHeading: number, cabTurnRate: number, seconds: number): void {
    const followRate = (this.speed / TRAILER_LENGTH) * Math.sin(this.heading - trailerHeading);
    const swingRate = cabTurnRate * TRAILER_SWING * (this.speed / TOP_SPEED) ** 2;
    const grip = this.skidSeconds > 0 ? TRAILER_GRIP_ON_OIL : TRAILER_GRIP;
    this.trailerTurnRate = easeTowards(this.trailerTurnRate, followRate + swingRate, grip, seconds);
    const articulation = trailerHeading + this.trailerTurnRate * seconds - this.heading;
    this.articulation = clamp(articulation, -MAX_ARTICULATION, MAX_ARTICULATION);
  }

  private constrainTrailer(seconds: number): void {
    const tail = movePoint(this, this.heading + this.articulation, -TRAILER_LENGTH);
    const { offset } = this.track.locatePoint(tail, this.distance - TRAILER_LENGTH);
    const overlap = offset - clamp(offset, -MAX_OFFSET - 3, MAX_OFFSET + 3);
    if (overlap === 0) return;
    this.articulation += overlap / TRAILER_LENGTH;
    this.trailerTurnRate = easeTowards(this.trailerTurnRate, 0, 20, seconds);
    this.isScraping = true;
  }
}

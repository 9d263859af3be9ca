import { movePoint, type Point } from '../race/math';
import { TRAILER_LENGTH, type Truck } from '../race/Truck';
import { fillBox, type Context } from './canvas';
import { palette } from './palette';

const LIFETIME_SECONDS = 0.4;

type Spark = Point & { angle: number; speed: number; age: number };

/** The sparks of a truck that scrapes a barrier. */
export class Sparks {
  private sparks: Spark[] = [];

  advance(truck: Truck, seconds: number): void {
    for (const spark of this.sparks) {
      Object.assign(spark, movePoint(spark, spark.angle, spark.speed * seconds));
      spark.age += seconds;
    }
    this.sparks = this.sparks.filter(({ age }) => age < LIFETIME_SECONDS);
    if (!truck.isScraping) return;

    const side = Math.sign(truck.offset);
    for (const along of [16, -TRAILER_LENGTH * Math.random()]) {
      const onAxis = movePoint(truck, truck.heading + truck.articulation, along);
      const origin = movePoint(onAxis, truck.heading + Math.PI / 2, side * 11);
      const angle = truck.heading + side * (0.5 + Math.random() * 2);
      this.sparks.push({ ...origin, angle, speed: 40 + Math.random() * 110, age: 0 });
    }
  }

  draw(context: Context): void {
    for (const { x, y, age } of this.sparks) {
      const size = 3.5 * (1 - age / LIFETIME_SECONDS);
      fillBox(context, age < 0.12 ? palette.white : palette.amber, [x, y, size, size]);
    }
  }
}

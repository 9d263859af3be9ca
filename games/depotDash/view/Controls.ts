import { getElement } from './dom';

const DIRECTIONS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, a: -1, d: 1 };
const BOOST_KEYS = [' ', 'ArrowUp', 'w'];

/** Reads touches and keys. The whole left and right half of the screen steer, not only the pads. */
export class Controls {
  /** The direction of each finger or key that is down, in the order that they went down. */
  private readonly directions = new Map<number | string, number>();

  constructor(onBoost: () => void) {
    const surface = getElement('controls');
    const getDirection = (event: PointerEvent) => (event.clientX < innerWidth / 2 ? -1 : 1);
    getElement('boost').addEventListener('pointerdown', (event) => {
      event.stopPropagation();
      onBoost();
    });
    surface.addEventListener('pointerdown', (event) =>
      this.setDirection(event.pointerId, getDirection(event)),
    );
    surface.addEventListener('pointermove', (event) => {
      if (this.directions.has(event.pointerId))
        this.setDirection(event.pointerId, getDirection(event));
    });
    surface.addEventListener('contextmenu', (event) => event.preventDefault());
    addEventListener('pointerup', (event) => this.setDirection(event.pointerId, 0));
    addEventListener('pointercancel', (event) => this.setDirection(event.pointerId, 0));
    addEventListener('keydown', ({ key }) => {
      if (BOOST_KEYS.includes(key)) onBoost();
      else this.setDirection(key, DIRECTIONS_BY_KEY[key] ?? 0);
    });
    addEventListener('keyup', ({ key }) => this.setDirection(key, 0));
    addEventListener('blur', () => this.directions.forEach((_, id) => this.setDirection(id, 0)));
  }

  /** Returns -1 for left, 1 for right and 0 for straight. The latest input wins. */
  getSteering(): number {
    return [...this.directions.values()].pop() ?? 0;
  }

  private setDirection(sourceId: number | string, direction: number): void {
    if (direction === 0) this.directions.delete(sourceId);
    else this.directions.set(sourceId, direction);
    getElement('controls').dataset.steering = String(this.getSteering());
  }
}

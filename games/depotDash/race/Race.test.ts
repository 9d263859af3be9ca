import fc from 'fast-check';

import { selectLayout } from './layouts';
import { LAP_COUNT, Race } from './Race';
import { sortStandings } from './standings';
import { Track } from './Track';
import { MAX_OFFSET, TOP_SPEED } from './Truck';

const circuit = new Track(selectLayout(''));
const sprint = new Track(selectLayout('?track=sprint'));

const steerAlongTrack = (race) => race.getAutopilotSteering();

function driveRace(track, getSteering, { frameRate = 60, timeout = 200 } = {}) {
  const race = new Race(track, 'amara', ['amara']);
  for (let time = 0; race.finishTime === undefined && time < timeout; time += 1 / frameRate) {
    race.advanceTo(time, getSteering(race));
  }
  return race;
}

describe('Race', () => {
  it('holds the truck on the grid until the green light', () => {
    const race = new Race(circuit, 'amara', ['amara']);
    const { distance } = race.truck;

    race.advanceTo(-2, 1);
    race.startBoost();
    race.advanceTo(-0.01, 1);

    expect(race.truck).toMatchObject({ distance, isBoosting: false });
  });

  it('finishes after three laps', () => {
    const race = driveRace(circuit, steerAlongTrack);

    expect(race.truck.distance / circuit.length).toBeCloseTo(LAP_COUNT, 2);
  });

  it('rewards steering', () => {
    const steeredTime = driveRace(circuit, steerAlongTrack).finishTime;

    expect(driveRace(circuit, () => 0).finishTime).toBeGreaterThan(1.25 * steeredTime);
  });

  it('rewards boosting', () => {
    const boostedRace = driveRace(circuit, (race) => {
      race.startBoost();
      return steerAlongTrack(race);
    });

    expect(boostedRace.finishTime).toBeLessThan(driveRace(circuit, steerAlongTrack).finishTime);
  });

  it('gives a slow phone the same time as a fast one', () => {
    const slowTime = driveRace(sprint, () => 0, { frameRate: 15 }).finishTime;

    expect(slowTime).toBeCloseTo(driveRace(sprint, () => 0, { frameRate: 120 }).finishTime, 0);
  });

  it('keeps the truck on the road and lets it finish, for any steering', () => {
    const inputs = fc.array(fc.constantFrom(-1, 0, 1), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(inputs, (directions) => {
        let maxOffset = 0;
        const race = driveRace(sprint, ({ time, truck }) => {
          maxOffset = Math.max(maxOffset, Math.abs(truck.offset));
          return directions[Math.floor(Math.max(0, time)) % directions.length];
        });

        expect(maxOffset).toBeLessThanOrEqual(MAX_OFFSET);
        expect(race.finishTime).toBeDefined();
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  it('swings the trailer to the outside of a fast turn', () => {
    const race = new Race(circuit, 'amara', ['amara']);
    race.truck.speed = TOP_SPEED;

    race.advanceTo(0.45, 1);

    expect(race.truck.articulation).toBeGreaterThan(0);
  });

  it('gives a fuel can once', () => {
    const race = new Race(circuit, 'amara', ['amara']);
    race.items.push({ kind: 'fuel', x: race.truck.x, y: race.truck.y });

    race.advanceTo(0.2, 0);

    expect(race.boostCharge).toBe(2);
  });
});

describe('sortStandings', () => {
  it('puts finishers first, then the others by distance, then those who left', () => {
    const distances = { left: 900, behind: 100, ahead: 200, second: 800, winner: 700 };
    const players = [
      { id: 'left', hasLeft: true },
      { id: 'behind', hasLeft: false },
      { id: 'ahead', hasLeft: false },
      { id: 'second', hasLeft: false, rank: 2 },
      { id: 'winner', hasLeft: false, rank: 1 },
    ];

    const ids = sortStandings(players, (id) => distances[id]).map(({ id }) => id);

    expect(ids).toEqual(['winner', 'second', 'ahead', 'behind', 'left']);
  });
});

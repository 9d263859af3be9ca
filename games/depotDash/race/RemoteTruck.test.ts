import { selectLayout } from './layouts';
import { createRandom, measureDistance } from './math';
import { Race } from './Race';
import { createSnapshot, isSnapshot, RemoteTruck } from './RemoteTruck';
import { Track } from './Track';
import { TOP_SPEED, TRAILER_LENGTH } from './Truck';

const FRAME_SECONDS = 1 / 60;
const track = new Track(selectLayout(''));

/** Drives a lap at 150 ± 40 ms of latency, and compares the remote truck with the real one. */
function observeLap() {
  const race = new Race(track, 'amara', ['amara']);
  const remote = new RemoteTruck(track, race.truck);
  const random = createRandom(7);
  const messages = [];
  const frames = [];
  for (let frame = 1; race.lap === 1; frame++) {
    const time = frame * FRAME_SECONDS;
    race.advanceTo(time, race.getAutopilotSteering());
    if (frame % 5 === 0) {
      const snapshot = createSnapshot(race.truck, track, time);
      messages.push({ arrivalTime: time + 0.11 + 0.08 * random(), snapshot });
    }
    while (messages[0]?.arrivalTime <= time) remote.receiveSnapshot(messages.shift().snapshot);
    const previousPose = remote.getPose();
    remote.advance(time, FRAME_SECONDS);
    frames.push({
      error: measureDistance(remote.getPose(), race.truck),
      step: measureDistance(remote.getPose(), previousPose),
    });
  }
  return frames;
}

describe('RemoteTruck', () => {
  it('stays within a third of a trailer of the real truck at 150 ms latency', () => {
    expect(Math.max(...observeLap().map(({ error }) => error))).toBeLessThan(TRAILER_LENGTH / 3);
  });

  it('never jumps at 150 ms latency', () => {
    const largestStep = Math.max(...observeLap().map(({ step }) => step));

    expect(largestStep).toBeLessThan(1.25 * TOP_SPEED * FRAME_SECONDS);
  });

  it('stops when the messages stop', () => {
    const remote = new RemoteTruck(track, { distance: 0, offset: 0 });
    remote.receiveSnapshot([1, 0, 0, 0, 0, TOP_SPEED, 0]);

    for (let time = 1; time < 10; time += FRAME_SECONDS) remote.advance(time, FRAME_SECONDS);

    expect(remote.distance).toBeLessThan(TOP_SPEED);
  });

  it.each([[null], ['text'], [[1, 2]], [[1, 2, 3, 4, 5, 6, null]]])(
    'ignores the message %j',
    (data) => {
      expect(isSnapshot(data)).toBe(false);
    },
  );
});

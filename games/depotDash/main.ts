import { connectToMatch, type Match, type MatchError } from '../sdk';
import { selectLayout } from './race/layouts';
import { Race } from './race/Race';
import { createSnapshot, isSnapshot } from './race/RemoteTruck';
import { Track } from './race/Track';
import { renderBackground, type Background } from './view/background';
import { Controls } from './view/Controls';
import { getElement, setText, setVisible } from './view/dom';
import { applyFontScales, parseFontScales } from './view/fontScale';
import { updateHud } from './view/hud';
import { RaceView } from './view/RaceView';

/** From the match's start to the green light: time for every phone to load, and the countdown. */
const GREEN_LIGHT_DELAY_MS = 8000;
const SNAPSHOT_INTERVAL_SECONDS = 1 / 12;

const fontScales = parseFontScales(location.hash);

function showFailure(error: MatchError): void {
  const message =
    error.code === 'not_launched'
      ? 'Open Games in the Highbeam app to race other drivers.'
      : 'This race is no longer running. Close the game to go back.';
  setText('splash-message', message);
  setVisible('splash', true);
}

function runRace(match: Match, track: Track, background: Background): void {
  const playerIds = match.players.map(({ id }) => id);
  const race = new Race(track, match.playerId, playerIds);
  const view = new RaceView(getElement('view'), race, background, fontScales.race);
  const controls = new Controls(() => race.startBoost());
  let lastSnapshotTime = 0;
  let lastFrameTime = performance.now();
  let hasReported = match.players.some(({ id, rank }) => id === match.playerId && rank);

  match.on('message', (senderId, data) => {
    if (isSnapshot(data)) race.rivals.get(senderId)?.receiveSnapshot(data);
  });
  getElement('exit').addEventListener('click', () => void match.exit().catch(showFailure));

  function runFrame(frameTime: number): void {
    const time = (match.getServerTime() - match.startTime - GREEN_LIGHT_DELAY_MS) / 1000;
    race.advanceTo(time, controls.getSteering());
    if (time - lastSnapshotTime >= SNAPSHOT_INTERVAL_SECONDS) {
      lastSnapshotTime = time;
      match.send(createSnapshot(race.truck, track, time));
    }
    if (race.finishTime !== undefined && !hasReported && !match.isFinished) {
      hasReported = true;
      match.reportScore(Math.round(race.finishTime * 100) * 10).catch(showFailure);
    }
    view.drawFrame(match.players, Math.max(0, frameTime - lastFrameTime) / 1000);
    updateHud(race, match);
    lastFrameTime = frameTime;
    // The last frame stays behind the results, which saves the battery.
    if (!match.isFinished) requestAnimationFrame(runFrame);
  }

  setText('track-name', track.layout.name);
  setVisible('splash', false);
  requestAnimationFrame(runFrame);
}

function startGame(): void {
  applyFontScales(fontScales);
  const connection = connectToMatch();
  const track = new Track(selectLayout(location.search));
  const background = renderBackground(track);
  connection.then((match) => runRace(match, track, background), showFailure);
}

startGame();

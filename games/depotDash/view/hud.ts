import { formatOrdinal, formatRaceTime } from '@/utils/scores';

import type { Match, Player } from '../../sdk';
import { LAP_COUNT, type Race } from '../race/Race';
import { sortStandings } from '../race/standings';
import { createElement, getElement, setText, setVisible } from './dom';
import { getTruckColor } from './palette';

const START_LIGHT_COUNT = 3;

/** Updates the lap, time and position, the start lights, the standings and the results. */
export function updateHud(race: Race, match: Match): void {
  const standings = sortStandings(match.players, (id) => race.getDistance(id));
  const index = standings.findIndex(({ id }) => id === race.playerId);
  const ownPlayer = standings[index];
  const isOver =
    race.finishTime !== undefined || ownPlayer?.score !== undefined || match.isFinished;

  setText('position', formatOrdinal(index + 1));
  setText('player-count', `of ${standings.length}`);
  setText('lap', `${race.lap}/${LAP_COUNT}`);
  setText('time', formatRaceTime(Math.max(0, race.finishTime ?? race.time) * 1000));
  setText('banner', isOver ? '' : getBannerText(race));
  getElement('boost').style.setProperty('--charge', race.boostCharge.toFixed(2));
  getElement('boost').setAttribute('aria-disabled', String(race.boostCharge < 1));
  setVisible('reconnecting', match.connectionStatus === 'reconnecting');
  setVisible('slipstream', race.truck.isInSlipstream);
  setVisible('standings', race.time >= 0);
  setVisible('controls', !isOver);
  setVisible('hud', !isOver);
  setVisible('results', isOver);
  updateStartLights(race.time);

  if (isOver) {
    setText('results-title', getResultsTitle(ownPlayer, match.isFinished));
    renderRows('results-rows', standings, race, (player) => describeResult(player, match));
  } else {
    renderRows('standings', standings, race, () => '');
  }
}

function updateStartLights(time: number): void {
  setVisible('start', time < 0.8);
  setVisible('instructions', time < 0);
  const litCount = Math.max(0, START_LIGHT_COUNT + 1 + Math.floor(time));
  const state = time >= 0 ? 'go' : String(litCount);
  if (getElement('lights').dataset.state !== state) getElement('lights').dataset.state = state;
  setText('countdown', time >= 0 ? 'Go!' : litCount > 0 ? String(Math.ceil(-time)) : 'Get ready');
}

function getBannerText({ truck, track, lap }: Race): string {
  const isLapStart = lap > 1 && truck.distance - (lap - 1) * track.length < 350;
  if (!isLapStart) return '';
  return lap === LAP_COUNT ? 'Final lap' : `Lap ${lap}`;
}

function getResultsTitle(player: Player | undefined, isMatchFinished: boolean): string {
  if (!player?.rank) return isMatchFinished ? 'Race over' : 'Finished!';
  return player.rank === 1 ? 'You win!' : `You came ${formatOrdinal(player.rank)}`;
}

function describeResult(player: Player, match: Match): string {
  if (player.score !== undefined) return formatRaceTime(player.score);
  return player.hasLeft || match.isFinished ? 'Did not finish' : 'Racing…';
}

function renderRows(
  listId: string,
  standings: readonly Player[],
  race: Race,
  getDetail: (player: Player) => string,
): void {
  const list = getElement(listId);
  const key = JSON.stringify([standings, standings.map(getDetail)]);
  if (list.dataset.key === key) return;
  list.dataset.key = key;
  list.textContent = '';
  standings.forEach((player, index) => {
    const isOwn = player.id === race.playerId;
    const row = createElement('li', isOwn ? 'is-own' : '');
    row.style.setProperty('--color', getTruckColor(race.playerIds.indexOf(player.id)));
    row.append(
      createElement('b', 'rank', String(player.rank ?? index + 1)),
      createElement('span', 'name', isOwn ? 'You' : player.name),
      createElement('span', 'detail', getDetail(player)),
    );
    list.append(row);
  });
}

import type { GameClock, GameMessage, GameSession, GameState } from '@/api/generated';

import { Connection } from './Connection';
import { createMatchError, isConnectionLost } from './errors';
import type { LaunchParameters } from './launchParameters';
import { TokenBucket } from './TokenBucket';
import type { ConnectionStatus, Match, MatchEvents, Player } from './types';

const MAX_MESSAGE_BYTES = 1024;
const MESSAGES_PER_SECOND = 20;
const CLOCK_SAMPLE_COUNT = 3;

export class MatchClient implements Match {
  readonly id: string;
  playerId = '';
  players: readonly Player[] = [];
  startTime = 0;
  isFinished = false;
  connectionStatus: ConnectionStatus = 'reconnecting';

  private stateVersion = -1;
  private clockOffset = 0;
  private readonly connection: Connection;
  private readonly messageBucket = new TokenBucket(MESSAGES_PER_SECOND);
  private readonly listeners: { [Type in keyof MatchEvents]: Set<MatchEvents[Type]> } = {
    change: new Set(),
    message: new Set(),
  };

  constructor(parameters: LaunchParameters) {
    this.id = parameters.matchId;
    this.connection = new Connection(parameters, {
      onReady: () => void this.joinMatch(),
      onEvent: (type, payload) => this.handleEvent(type, payload),
      onClose: (isFinal) => this.setConnectionStatus(isFinal ? 'closed' : 'reconnecting'),
    });
    this.connection.open();
  }

  getServerTime(): number {
    return Date.now() + this.clockOffset;
  }

  on<Type extends keyof MatchEvents>(type: Type, listener: MatchEvents[Type]): () => void {
    this.listeners[type].add(listener);
    return () => void this.listeners[type].delete(listener);
  }

  send(data: unknown): boolean {
    const encoded = JSON.stringify(data ?? null);
    const byteCount = new TextEncoder().encode(encoded).length;
    if (byteCount > MAX_MESSAGE_BYTES) {
      const message = `data is ${byteCount} bytes as JSON; the limit is ${MAX_MESSAGE_BYTES}`;
      throw createMatchError('message_too_large', message);
    }
    const isOpen = this.connectionStatus === 'connected' && !this.isFinished;
    if (!isOpen || !this.messageBucket.takeToken()) return false;
    this.connection.send('game:send', { data: encoded });
    return true;
  }

  reportScore(score: number): Promise<void> {
    return this.requestUntilAnswered('game:result', { score });
  }

  exit(): Promise<void> {
    return this.requestUntilAnswered('game:exit', {});
  }

  waitUntilConnected(): Promise<void> {
    return new Promise((resolve, reject) => {
      const checkStatus = () => {
        if (this.connectionStatus === 'reconnecting') return;
        removeListener();
        if (this.connectionStatus === 'connected') resolve();
        else reject(createMatchError('unauthenticated', 'the match token is expired or revoked'));
      };
      const removeListener = this.on('change', checkStatus);
      checkStatus();
    });
  }

  /** The request must be idempotent: the server may have handled an attempt whose ack was lost. */
  private async requestUntilAnswered(type: string, payload: object): Promise<void> {
    for (;;) {
      await this.waitUntilConnected();
      try {
        await this.connection.request(type, payload);
        return;
      } catch (error) {
        if (!isConnectionLost(error)) throw error;
      }
    }
  }

  private async joinMatch(): Promise<void> {
    let session: GameSession;
    try {
      await this.synchronizeClock();
      session = await this.connection.request('game:join', { matchId: this.id });
    } catch (error) {
      if (!isConnectionLost(error)) this.connection.reconnect();
      return;
    }
    this.playerId = session.playerId;
    this.applyState(session.state);
    this.setConnectionStatus('connected');
  }

  /** Keeps the sample with the shortest round trip, which has the smallest error. */
  private async synchronizeClock(): Promise<void> {
    let shortestRoundTrip = Infinity;
    for (let index = 0; index < CLOCK_SAMPLE_COUNT; index++) {
      const sendTime = Date.now();
      const { serverTime } = await this.connection.request<GameClock>('game:clock');
      const roundTrip = Date.now() - sendTime;
      if (roundTrip >= shortestRoundTrip) continue;
      shortestRoundTrip = roundTrip;
      this.clockOffset = Date.parse(serverTime) - (sendTime + roundTrip / 2);
    }
  }

  private handleEvent(type: string, payload: unknown): void {
    if (type === 'game:state') {
      this.applyState(payload as GameState);
    } else if (type === 'game:message') {
      const { senderId, data } = payload as GameMessage;
      this.listeners.message.forEach((listener) => listener(senderId, JSON.parse(data)));
    }
  }

  private applyState(state: GameState): void {
    if (state.version < this.stateVersion) return;
    this.stateVersion = state.version;
    this.players = state.players;
    this.startTime = Date.parse(state.startsAt ?? '');
    this.isFinished = state.status === 'finished';
    this.notifyChange();
  }

  private setConnectionStatus(status: ConnectionStatus): void {
    this.connectionStatus = status;
    this.notifyChange();
  }

  private notifyChange(): void {
    this.listeners.change.forEach((listener) => listener());
  }
}

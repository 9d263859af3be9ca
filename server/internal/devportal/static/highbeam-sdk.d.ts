/** A player of the match. */
export interface Player {
  /** Stable within your game, and different in every other game. */
  id: string;
  /** The driver's name if they share it, otherwise "Driver 2". Insert it as text, never as HTML. */
  name: string;
  /** True once the player's page has connected. */
  hasLoaded: boolean;
  /** True if the player quit without a score. */
  hasLeft: boolean;
  score?: number;
  /** Starts at 1, among the scores reported so far. Equal scores share a rank. */
  rank?: number;
}

/** `closed` is final: the token has expired or was revoked. */
export type ConnectionStatus = 'connected' | 'reconnecting' | 'closed';

export interface MatchEvents {
  /** `players`, `isFinished` or `connectionStatus` has changed. */
  change: () => void;
  /** Another player called `send`. Validate `data`: it comes from their device. */
  message: (senderId: string, data: unknown) => void;
}

/** The reason that a call was refused. docs/games.md lists the codes. */
export interface MatchError extends Error {
  code: string;
}

export interface Match {
  /** The same for every player, so it can seed a random generator. */
  readonly id: string;
  readonly playerId: string;
  /** The same players in the same order on every device. */
  readonly players: readonly Player[];
  /** When the game opened for all players, on the clock of `getServerTime`. */
  readonly startTime: number;
  readonly isFinished: boolean;
  readonly connectionStatus: ConnectionStatus;
  /** Returns the time that all players share, in milliseconds since 1970. */
  getServerTime(): number;
  /** Returns the function that removes `listener`. */
  on<Type extends keyof MatchEvents>(type: Type, listener: MatchEvents[Type]): () => void;
  /**
   * Sends a JSON value to the other players, at most once. Returns false, and sends nothing, while
   * disconnected, after the finish, or beyond 20 messages a second. Throws beyond 1,024 bytes.
   */
  send(data: unknown): boolean;
  /** Reports this player's final score, an integer from 0 to 1,000,000,000. It survives a reconnect. */
  reportScore(score: number): Promise<void>;
  /** Closes the game and returns to the app. Without a reported score, the player forfeits. */
  exit(): Promise<void>;
}

export declare function connectToMatch(): Promise<Match>;

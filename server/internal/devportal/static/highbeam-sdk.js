// Highbeam game SDK. Generated from games/sdk by `npm run build:games`.

// games/sdk/errors.ts
function createMatchError(code, message) {
  return Object.assign(new Error(message), { code });
}
function isConnectionLost(error) {
  return error.code === "connection_lost";
}

// games/sdk/launchParameters.ts
function parseLaunchParameters(fragment) {
  const parameters = new URLSearchParams(fragment.replace(/^#/, ""));
  const socketUrl = parameters.get("socketUrl");
  const matchId = parameters.get("matchId");
  const token = parameters.get("token");
  if (!socketUrl || !matchId || !token) {
    throw createMatchError("not_launched", "the URL fragment lacks socketUrl, matchId or token");
  }
  return { socketUrl, matchId, token };
}

// games/sdk/Connection.ts
var UNAUTHENTICATED_CLOSE_CODE = 4401;
var MIN_RETRY_DELAY_MS = 250;
var MAX_RETRY_DELAY_MS = 4e3;
var PING_INTERVAL_MS = 4e3;
var SILENCE_TIMEOUT_MS = 3 * PING_INTERVAL_MS;
var Connection = class {
  constructor(parameters, listener) {
    this.parameters = parameters;
    this.listener = listener;
  }
  parameters;
  listener;
  socket;
  isReady = false;
  retryCount = 0;
  lastRequestId = 0;
  pendingRequests = /* @__PURE__ */ new Map();
  pingTimer;
  silenceTimer;
  open() {
    const socket = new WebSocket(this.parameters.socketUrl);
    this.socket = socket;
    socket.onopen = () => this.write({ type: "auth", payload: { token: this.parameters.token } });
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.handleClose(event.code === UNAUTHENTICATED_CLOSE_CODE);
    this.restartSilenceTimer();
  }
  /** Drops the socket and opens a new one after the backoff delay. */
  reconnect() {
    this.handleClose(false);
  }
  /** Sends a frame that gets no ack. The socket must be ready. */
  send(type, payload) {
    this.write({ type, payload });
  }
  request(type, payload = {}) {
    if (!this.isReady) return Promise.reject(createConnectionLostError());
    const id = String(++this.lastRequestId);
    this.write({ type, id, payload });
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(id, { resolve: (ack) => resolve(ack), reject });
    });
  }
  write(frame) {
    var _a;
    (_a = this.socket) == null ? void 0 : _a.send(JSON.stringify(frame));
  }
  handleFrame({ type, id = "", payload }) {
    this.restartSilenceTimer();
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    if (type === "ready") {
      this.isReady = true;
      this.retryCount = 0;
      this.pingTimer = setInterval(
        () => this.write({ type: "ping", id: "ping", payload: {} }),
        PING_INTERVAL_MS
      );
      this.listener.onReady();
    } else if (type === "ack") {
      request == null ? void 0 : request.resolve(payload);
    } else if (type === "error") {
      const { code, detail } = payload;
      request == null ? void 0 : request.reject(createMatchError(code, detail));
    } else {
      this.listener.onEvent(type, payload);
    }
  }
  /** A phone that loses its signal gets no close event, so silence counts as a close. */
  restartSilenceTimer() {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.reconnect(), SILENCE_TIMEOUT_MS);
  }
  handleClose(isFinal) {
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = void 0;
    this.isReady = false;
    clearInterval(this.pingTimer);
    clearTimeout(this.silenceTimer);
    this.pendingRequests.forEach(({ reject }) => reject(createConnectionLostError()));
    this.pendingRequests.clear();
    this.listener.onClose(isFinal);
    if (isFinal) return;
    const delay = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.retryCount++);
    setTimeout(() => this.open(), delay * (0.5 + Math.random() / 2));
  }
};
function createConnectionLostError() {
  return createMatchError("connection_lost", "the socket closed before the ack arrived");
}

// games/sdk/TokenBucket.ts
var TokenBucket = class {
  constructor(ratePerSecond) {
    this.ratePerSecond = ratePerSecond;
    this.tokenCount = ratePerSecond;
  }
  ratePerSecond;
  tokenCount;
  refillTime = performance.now();
  takeToken() {
    const now = performance.now();
    const refillCount = (now - this.refillTime) / 1e3 * this.ratePerSecond;
    this.tokenCount = Math.min(this.ratePerSecond, this.tokenCount + refillCount);
    this.refillTime = now;
    if (this.tokenCount < 1) return false;
    this.tokenCount -= 1;
    return true;
  }
};

// games/sdk/MatchClient.ts
var MAX_MESSAGE_BYTES = 1024;
var MESSAGES_PER_SECOND = 20;
var CLOCK_SAMPLE_COUNT = 3;
var MatchClient = class {
  id;
  playerId = "";
  players = [];
  startTime = 0;
  isFinished = false;
  connectionStatus = "reconnecting";
  stateVersion = -1;
  clockOffset = 0;
  connection;
  messageBucket = new TokenBucket(MESSAGES_PER_SECOND);
  listeners = {
    change: /* @__PURE__ */ new Set(),
    message: /* @__PURE__ */ new Set()
  };
  constructor(parameters) {
    this.id = parameters.matchId;
    this.connection = new Connection(parameters, {
      onReady: () => void this.joinMatch(),
      onEvent: (type, payload) => this.handleEvent(type, payload),
      onClose: (isFinal) => this.setConnectionStatus(isFinal ? "closed" : "reconnecting")
    });
    this.connection.open();
  }
  getServerTime() {
    return Date.now() + this.clockOffset;
  }
  on(type, listener) {
    this.listeners[type].add(listener);
    return () => void this.listeners[type].delete(listener);
  }
  send(data) {
    const encoded = JSON.stringify(data ?? null);
    const byteCount = new TextEncoder().encode(encoded).length;
    if (byteCount > MAX_MESSAGE_BYTES) {
      const message = `data is ${byteCount} bytes as JSON; the limit is ${MAX_MESSAGE_BYTES}`;
      throw createMatchError("message_too_large", message);
    }
    const isOpen = this.connectionStatus === "connected" && !this.isFinished;
    if (!isOpen || !this.messageBucket.takeToken()) return false;
    this.connection.send("game:send", { data: encoded });
    return true;
  }
  reportScore(score) {
    return this.requestUntilAnswered("game:result", { score });
  }
  exit() {
    return this.requestUntilAnswered("game:exit", {});
  }
  waitUntilConnected() {
    return new Promise((resolve, reject) => {
      const checkStatus = () => {
        if (this.connectionStatus === "reconnecting") return;
        removeListener();
        if (this.connectionStatus === "connected") resolve();
        else reject(createMatchError("unauthenticated", "the match token is expired or revoked"));
      };
      const removeListener = this.on("change", checkStatus);
      checkStatus();
    });
  }
  /** The request must be idempotent: the server may have handled an attempt whose ack was lost. */
  async requestUntilAnswered(type, payload) {
    for (; ; ) {
      await this.waitUntilConnected();
      try {
        await this.connection.request(type, payload);
        return;
      } catch (error) {
        if (!isConnectionLost(error)) throw error;
      }
    }
  }
  async joinMatch() {
    let session;
    try {
      await this.synchronizeClock();
      session = await this.connection.request("game:join", { matchId: this.id });
    } catch (error) {
      if (!isConnectionLost(error)) this.connection.reconnect();
      return;
    }
    this.playerId = session.playerId;
    this.applyState(session.state);
    this.setConnectionStatus("connected");
  }
  /** Keeps the sample with the shortest round trip, which has the smallest error. */
  async synchronizeClock() {
    let shortestRoundTrip = Infinity;
    for (let index = 0; index < CLOCK_SAMPLE_COUNT; index++) {
      const sendTime = Date.now();
      const { serverTime } = await this.connection.request("game:clock");
      const roundTrip = Date.now() - sendTime;
      if (roundTrip >= shortestRoundTrip) continue;
      shortestRoundTrip = roundTrip;
      this.clockOffset = Date.parse(serverTime) - (sendTime + roundTrip / 2);
    }
  }
  handleEvent(type, payload) {
    if (type === "game:state") {
      this.applyState(payload);
    } else if (type === "game:message") {
      const { senderId, data } = payload;
      this.listeners.message.forEach((listener) => listener(senderId, JSON.parse(data)));
    }
  }
  applyState(state) {
    if (state.version < this.stateVersion) return;
    this.stateVersion = state.version;
    this.players = state.players;
    this.startTime = Date.parse(state.startsAt ?? "");
    this.isFinished = state.status === "finished";
    this.notifyChange();
  }
  setConnectionStatus(status) {
    this.connectionStatus = status;
    this.notifyChange();
  }
  notifyChange() {
    this.listeners.change.forEach((listener) => listener());
  }
};

// games/sdk/index.ts
async function connectToMatch() {
  const client = new MatchClient(parseLaunchParameters(location.hash));
  await client.waitUntilConnected();
  return client;
}
export {
  connectToMatch
};

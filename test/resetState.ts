import { installMemorySocket } from './MemorySocket';

// Until a test calls startRealtimeServer, the app's socket stays in the connecting state.
beforeEach(() => installMemorySocket());

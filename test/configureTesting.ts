import { cleanup, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields to the event loop before it unmounts, so a timer that is due would
// set state outside `act`. This hook is registered earlier, and therefore runs first.
afterEach(() => cleanup());

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

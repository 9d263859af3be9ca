// Registers the library's afterEach hook, so that it flushes pending promises before the check below.
import '@testing-library/react-native';
import { format } from 'node:util';

// A test that expects a warning replaces the method with jest.spyOn(console, ...).
let messages: string[] = [];

beforeEach(() => {
  messages = [];
  console.warn = console.error = (...values) => messages.push(format(...values));
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});

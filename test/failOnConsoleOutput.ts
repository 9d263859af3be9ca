import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

// A test that expects a warning replaces the method with jest.spyOn(console, ...).
let messages: string[] = [];

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  messages = [];
  console.warn = console.error = (...values) => messages.push(format(...values));
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});

import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Timers are fake, so this is simulated time. It covers a countdown and a measurement.
configure({ asyncUtilTimeout: 10_000 });

// React reports a missing act() call, a duplicate key and similar defects through console.error.
const consoleErrors: string[] = [];

beforeEach(() => {
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => consoleErrors.push(format(...values)));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n')}`);
});

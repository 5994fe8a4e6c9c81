import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 200 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. These sizes make a list draw about 15 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// React Native provides these two globals, and Node does not.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setTimeout(callback, 0),
  cancelIdleCallback: (timer: NodeJS.Timeout) => clearTimeout(timer),
});

// The preset's version is a jest.fn, which would store each of React's millions of calls.
performance.now = () => Date.now();

const consoleMessages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  const printMessage = console[level];
  console[level] = (...parts: unknown[]) => {
    consoleMessages.push(`console.${level}: ${format(...parts)}`);
    printMessage(...parts);
  };
}

/** Throws from a hook, because the code under test could catch an error thrown by the console. */
function assertNoConsoleMessages(): void {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected ${messages.join('\n')}`);
}

afterEach(assertNoConsoleMessages);
afterAll(assertNoConsoleMessages);

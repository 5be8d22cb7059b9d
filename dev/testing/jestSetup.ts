import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { requireWithoutBuffer } from './requireWithoutBuffer';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// An icon whose font is not loaded yet sets its state after the test's `act` scope has ended.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

// Jest has no layout, and FlashList renders no row in a viewport of height 0. This one fits 40.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
  };
});

// With `Buffer`, this library takes Expo's UTF-8-only `TextDecoder` for Node's complete one.
requireWithoutBuffer('@exodus/bytes/utf8.js');

// On a busy machine, loading a library at its first use outlasts the default of one second.
configure({ asyncUtilTimeout: 10_000 });

const PHONE_METRICS = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });

const IGNORED_MESSAGES = [
  // Animations, lists and the sync loop update on timers, so this one depends on the machine's load.
  'inside a test was not wrapped in act(...)',
  // From @react-navigation/stack.
  'InteractionManager has been deprecated',
];

// Any other error or warning fails its test. To expect one, replace the method with `jest.spyOn`.
const consoleMessages: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...parameters: unknown[]) => {
    const message = format(...parameters);
    if (IGNORED_MESSAGES.some((ignoredMessage) => message.includes(ignoredMessage))) return;
    consoleMessages.push(`console.${level}: ${message}`);
  };
}

afterEach(() => {
  const distinctMessages = [...new Set(consoleMessages.splice(0))];
  if (distinctMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${distinctMessages.join('\n\n')}`);
  }
});

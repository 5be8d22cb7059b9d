import type { BrowserContext } from '@playwright/test';

/** Messages that come from running native code in a browser, and that a device never shows. */
const IGNORED_MESSAGES = [
  // From react-native-web, about calls that React Native supports.
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  'TouchableWithoutFeedback is deprecated',
  'Animated: `useNativeDriver` is not supported',
  'BackHandler is not supported on web',
  // From Chromium, when a screen is covered while one of its buttons has the focus.
  'Blocked aria-hidden on an element',
  // From Chromium, for each refused or offline request, even one that the app handles.
  'Failed to load resource',
];

/** Returns an array that receives every error and warning of the pages in `context`. */
export function collectConsoleMessages(context: BrowserContext): string[] {
  const messages: string[] = [];
  context.on('weberror', (webError) => {
    messages.push(`uncaught: ${webError.error().stack}`);
  });
  context.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    if (IGNORED_MESSAGES.some((ignoredMessage) => message.text().includes(ignoredMessage))) return;
    messages.push(`${message.type()}: ${message.text()}`);
  });
  return messages;
}

/** Makes Expo CLI behave the same with and without a network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the standalone React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

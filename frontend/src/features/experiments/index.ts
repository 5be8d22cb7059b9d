export const experimentScreens = {};

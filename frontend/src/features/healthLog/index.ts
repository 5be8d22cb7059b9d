export const healthLogScreens = {};

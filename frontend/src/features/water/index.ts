export const waterScreens = {};

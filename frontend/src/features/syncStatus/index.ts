export const syncStatusScreens = {};

export const roundScreens = {};

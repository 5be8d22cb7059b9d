export const strainScreens = {};

export const bioToolScreens = {};

export const crossScreens = {};

export const labelScreens = {};

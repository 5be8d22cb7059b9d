export const transferScreens = {};

export const changeHistoryScreens = {};

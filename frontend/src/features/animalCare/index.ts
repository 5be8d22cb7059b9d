export const animalCareScreens = {};

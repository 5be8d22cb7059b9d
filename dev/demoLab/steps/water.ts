export function scheduleWater(): void {}

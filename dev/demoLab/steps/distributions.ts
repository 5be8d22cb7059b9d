export function scheduleDistributions(): void {}

export function scheduleRounds(): void {}

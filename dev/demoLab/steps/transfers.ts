export function scheduleTransfers(): void {}

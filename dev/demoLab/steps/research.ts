export function scheduleResearch(): void {}

export function scheduleDocuments(): void {}

export function scheduleCrosses(): void {}

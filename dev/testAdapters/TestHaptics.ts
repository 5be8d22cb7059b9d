import type { Haptics } from '@/device';

export class TestHaptics implements Haptics {
  readonly playedFeedback: string[] = [];

  playFeedback(kind: string): void {
    this.playedFeedback.push(kind);
  }
}

import { generateTestId } from '@tankside/domain/testing';
import { mersenne, unsafeUniformIntDistribution, type RandomGenerator } from 'pure-rand';

const FRACTION_STEP_COUNT = 2 ** 24;

export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  /** Returns a value in [0, 1). */
  drawFraction(): number {
    return this.drawInteger(0, FRACTION_STEP_COUNT - 1) / FRACTION_STEP_COUNT;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.drawFraction() * items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  generateId(): string {
    return generateTestId(() => this.drawFraction());
  }
}

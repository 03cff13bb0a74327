import {sum} from 'es-toolkit';
import {hash} from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Gives a concurrent task its own sequence, which does not depend on how tasks interleave. */
  createChild(): SeededRandom {
    return new SeededRandom(`${this.seed}/${this.drawCount++}`);
  }

  /** At least 0 and less than 1. */
  drawFraction(): number {
    const digest = hash('sha256', `${this.seed}:${this.drawCount++}`, 'buffer');
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Includes both bounds. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawItem<const Item>(items: readonly Item[]): Item {
    return this.drawWeightedItem(items.map(item => [1, item]));
  }

  drawWeightedItem<Item>(
    entries: readonly (readonly [weight: number, item: Item])[],
  ): Item {
    let remainingWeight =
      this.drawFraction() * sum(entries.map(([weight]) => weight));
    for (const [weight, item] of entries) {
      remainingWeight -= weight;
      if (remainingWeight < 0) {
        return item;
      }
    }
    throw new RangeError('entries must contain a positive weight');
  }
}

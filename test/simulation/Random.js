import { createHash } from 'crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer pseudorandom generator, seeded with a string. */
export class Random {
  constructor(seed) {
    const digest = createHash('sha256').update(seed).digest();
    this.state = (digest.readUInt32BE() % (MODULUS - 1)) + 1;
  }

  drawFraction() {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both bounds are inclusive. */
  drawInteger(min, max) {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability = 0.5) {
    return this.drawFraction() < probability;
  }

  drawItem(items) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  /** Draws a value from `[weight, value]` pairs. */
  drawWeighted(entries) {
    return this.drawItem(
      entries.flatMap(([weight, value]) => Array(weight).fill(value)),
    );
  }
}

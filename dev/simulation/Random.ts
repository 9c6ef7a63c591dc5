const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator: equal seeds give equal sequences. */
export class Random {
  private state: number;

  constructor(seed: string) {
    const hash = [...seed].reduce(
      (value, character) => (value * MULTIPLIER + character.charCodeAt(0)) % (MODULUS - 1),
      0,
    );
    // A state of 0 would never change.
    this.state = hash + 1;
  }

  /** Uniform between 0 and 1, both excluded. */
  drawUniform(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Normally distributed around 0, by the Box-Muller transform. */
  drawNoise(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * this.drawUniform());
  }
}

import { createHash } from "node:crypto";

/** Every choice that a run makes. The same seed gives the same choices in the same order. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  private roll(): Buffer {
    this.rolls += 1;
    return createHash("sha256").update(`${this.seed} ${this.rolls}`).digest();
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + (this.roll().readUIntBE(0, 6) % (high - low + 1));
  }

  chance(probability: number): boolean {
    return probability > 0 && this.between(0, 9999) < probability * 10_000;
  }

  oneOf<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries<number>(weights);
    return this.oneOf(entries.flatMap(([name, weight]) => Array<Name>(weight).fill(name as Name)));
  }

  id(): string {
    return this.roll()
      .toString("hex")
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
  }
}

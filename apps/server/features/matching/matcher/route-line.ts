import { LineParts } from "./line-parts";
import { UnusableLine, parsePolyline, toVertices } from "./polyline";
import type { Vector } from "./sphere";

export interface Position {
  alongKm: number;
  offKm: number;
}

// Distances this close are a tie, as where a line runs out and back on one road. The earlier place wins.
const TIE_KM = 1e-9;
// A road takes under a hundred steps to measure a point against. A scribble, where no part can be ruled out, takes
// one for each of its segments, and soon runs out.
const STEPS_AT_START = 300_000;
const STEPS_PER_POINT = 200;

/** The parts still to be looked at, as pairs of vertices. Each halving adds one pair. */
const stack = new Int32Array(2 * 32);

/** Measures points against an encoded polyline. */
export class RouteLine {
  private readonly parts: LineParts;
  private stepsLeft = STEPS_AT_START;
  private stacked = 0;

  constructor(polyline: string) {
    this.parts = new LineParts(toVertices(parsePolyline(polyline)));
  }

  comesWithin(point: Vector, reachKm: number): boolean {
    const { parts } = this;
    for (this.begin(); this.pop();) {
      const from = stack[this.stacked]!;
      const to = stack[this.stacked + 1]!;
      const straightKm = parts.straightKm(point, from, to);
      const strayKm = parts.strayKm(from, to);
      if (straightKm + strayKm <= reachKm) return true;
      if (straightKm - strayKm <= reachKm) this.pushHalves(from, to, false);
    }
    return false;
  }

  /** The nearest place on the line, or null if that is further than `reachKm`. */
  locate(point: Vector, reachKm: number): Position | null {
    const { parts } = this;
    let alongKm = Infinity;
    let offKm = Infinity;
    let atMostKm = reachKm;
    for (this.begin(); this.pop();) {
      const from = stack[this.stacked]!;
      const to = stack[this.stacked + 1]!;
      const straightKm = parts.straightKm(point, from, to);
      const strayKm = parts.strayKm(from, to);
      if (straightKm - strayKm > atMostKm + TIE_KM) continue;
      if (straightKm + strayKm < atMostKm) atMostKm = straightKm + strayKm;
      if (to - from > 1) {
        this.pushHalves(from, to, false);
      } else if (straightKm < offKm - TIE_KM) {
        offKm = straightKm;
        alongKm = parts.alongKm(from, parts.footKm(point, from));
      }
    }
    return offKm === Infinity ? null : { alongKm, offKm };
  }

  /**
   * How far along the line it first, or last, stops drawing nearer to a point while within `reachKm` of it. With a
   * blur, no point within that distance of this one is passed sooner, or later. Null if it never is in reach.
   */
  passKm(which: "first" | "last", point: Vector, reachKm: number, blurKm = 0): number | null {
    const { parts } = this;
    const fromEnd = which === "last";
    for (this.begin(); this.pop();) {
      const from = stack[this.stacked]!;
      const to = stack[this.stacked + 1]!;
      if (parts.straightKm(point, from, to) - parts.strayKm(from, to) > reachKm) continue;
      if (to - from > 1) {
        this.pushHalves(from, to, fromEnd);
        continue;
      }
      const footKm = parts.footKm(point, from);
      const alreadyLeaving = from > 0 && footKm + blurKm < -TIE_KM;
      const stillNearing =
        to < parts.lastVertex && footKm - blurKm > parts.segmentKm(from) && parts.footKm(point, to) - blurKm > TIE_KM;
      if (!alreadyLeaving && !stillNearing) return parts.alongKm(from, footKm + (fromEnd ? blurKm : -blurKm));
    }
    return null;
  }

  private begin(): void {
    if (this.stepsLeft < 0) throw new UnusableLine("This route doubles back too often. Plan it in shorter parts.");
    this.stepsLeft += STEPS_PER_POINT;
    stack[0] = 0;
    stack[1] = this.parts.lastVertex;
    this.stacked = 2;
  }

  private pop(): boolean {
    this.stepsLeft--;
    this.stacked -= 2;
    return this.stacked >= 0;
  }

  private pushHalves(from: number, to: number, laterOnTop: boolean): void {
    const middle = (from + to) >> 1;
    const earlier = this.stacked + (laterOnTop ? 0 : 2);
    const later = this.stacked + (laterOnTop ? 2 : 0);
    stack[earlier] = from;
    stack[earlier + 1] = stack[later] = middle;
    stack[later + 1] = to;
    this.stacked += 4;
  }
}

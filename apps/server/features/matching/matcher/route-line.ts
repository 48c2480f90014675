import { UnusableLine, parsePolyline, toVertices } from "./polyline";
import { type Vector, chordKm } from "./sphere";

export interface Position {
  alongKm: number;
  offKm: number;
}

export interface Stretch {
  firstKm: number;
  lastKm: number;
}

// Distances this close are a tie, as where a line runs out and back on one road. The earlier place wins.
const TIE_KM = 1e-9;
// A road takes under a hundred steps to measure a point against. A scribble, where no part can be ruled out, takes
// one for each of its segments, and soon runs out.
const STEPS_AT_START = 1_000_000;
const STEPS_PER_POINT = 400;

/**
 * Measures points against a line. The line is halved again and again, and each part knows how far it strays from
 * the straight way between its ends, so most parts are ruled out without a look at their segments.
 */
export class RouteLine {
  readonly vertices: readonly Vector[];
  private readonly last: number;
  private readonly alongKm: Float64Array;
  /** By the vertex at which a part is halved. */
  private readonly strayKm: Float64Array;
  private stepsLeft = STEPS_AT_START;

  constructor(polyline: string) {
    this.vertices = toVertices(parsePolyline(polyline));
    this.last = this.vertices.length - 1;
    this.alongKm = new Float64Array(this.vertices.length);
    for (let index = 1; index <= this.last; index++) {
      this.alongKm[index] = this.alongKm[index - 1]! + chordKm(this.vertices[index - 1]!, this.vertices[index]!);
    }
    this.strayKm = new Float64Array(this.vertices.length);
    this.measureStray(0, this.last);
  }

  /** The nearest place on the line, or null if that is further than `reachKm`. */
  locate(point: Vector, reachKm: number): Position | null {
    this.stepsLeft += STEPS_PER_POINT;
    const nearest = { alongKm: Infinity, offKm: reachKm };
    this.findNearest(point, 0, this.last, this.leastKm(point, 0, this.last), nearest);
    return nearest.alongKm === Infinity ? null : nearest;
  }

  /**
   * The first and last places, within `reachKm` of a point, where the line stops drawing nearer to it. With a blur,
   * the answer holds for every point within that distance of this one.
   */
  passes(point: Vector, reachKm: number, blurKm = 0): Stretch {
    this.stepsLeft += STEPS_PER_POINT;
    return {
      firstKm: this.findPass(point, 0, this.last, reachKm, blurKm, false) ?? 0,
      lastKm: this.findPass(point, 0, this.last, reachKm, blurKm, true) ?? this.alongKm[this.last]!,
    };
  }

  private measureStray(from: number, to: number): number {
    if (to - from === 1) return 0;
    const middle = (from + to) >> 1;
    const halves = Math.max(this.measureStray(from, middle), this.measureStray(middle, to));
    return (this.strayKm[middle] = halves + this.straightKm(this.vertices[middle]!, from, to));
  }

  private findNearest(point: Vector, from: number, to: number, leastKm: number, nearest: Position): void {
    if (leastKm > nearest.offKm + TIE_KM) return;
    if (to - from === 1) {
      const alongKm = this.clampedAlongKm(from, this.footKm(point, from));
      if (leastKm < nearest.offKm - TIE_KM || alongKm < nearest.alongKm) {
        nearest.alongKm = alongKm;
        nearest.offKm = leastKm;
      }
      return;
    }
    const middle = (from + to) >> 1;
    const earlierKm = this.leastKm(point, from, middle);
    const laterKm = this.leastKm(point, middle, to);
    if (earlierKm <= laterKm) this.findNearest(point, from, middle, earlierKm, nearest);
    this.findNearest(point, middle, to, laterKm, nearest);
    if (earlierKm > laterKm) this.findNearest(point, from, middle, earlierKm, nearest);
  }

  private findPass(
    point: Vector,
    from: number,
    to: number,
    reachKm: number,
    blurKm: number,
    fromEnd: boolean,
  ): number | null {
    if (this.leastKm(point, from, to) > reachKm) return null;
    if (to - from > 1) {
      const middle = (from + to) >> 1;
      return (
        this.findPass(point, fromEnd ? middle : from, fromEnd ? to : middle, reachKm, blurKm, fromEnd) ??
        this.findPass(point, fromEnd ? from : middle, fromEnd ? middle : to, reachKm, blurKm, fromEnd)
      );
    }
    const footKm = this.footKm(point, from);
    const alreadyLeaving = from > 0 && footKm + blurKm < -TIE_KM;
    const stillNearing =
      to < this.last && footKm - blurKm > this.segmentKm(from) && this.footKm(point, to) - blurKm > TIE_KM;
    return alreadyLeaving || stillNearing ? null : this.clampedAlongKm(from, footKm + (fromEnd ? blurKm : -blurKm));
  }

  /** No place on the part between two vertices is nearer than this. Exact for a single segment. */
  private leastKm(point: Vector, from: number, to: number): number {
    if (--this.stepsLeft < 0) throw new UnusableLine("This route doubles back too often. Plan it in shorter parts.");
    return this.straightKm(point, from, to) - (to - from === 1 ? 0 : this.strayKm[(from + to) >> 1]!);
  }

  private straightKm(point: Vector, from: number, to: number): number {
    const start = this.vertices[from]!;
    const end = this.vertices[to]!;
    const wayX = end.x - start.x;
    const wayY = end.y - start.y;
    const wayZ = end.z - start.z;
    const x = point.x - start.x;
    const y = point.y - start.y;
    const z = point.z - start.z;
    const ahead = x * wayX + y * wayY + z * wayZ;
    const share = ahead <= 0 ? 0 : Math.min(1, ahead / (wayX * wayX + wayY * wayY + wayZ * wayZ));
    return Math.sqrt((x - share * wayX) ** 2 + (y - share * wayY) ** 2 + (z - share * wayZ) ** 2);
  }

  /** How far past a segment's start the point lies, were the segment to run on both ways. */
  private footKm(point: Vector, segment: number): number {
    const start = this.vertices[segment]!;
    const end = this.vertices[segment + 1]!;
    const ahead =
      (point.x - start.x) * (end.x - start.x) +
      (point.y - start.y) * (end.y - start.y) +
      (point.z - start.z) * (end.z - start.z);
    return ahead && ahead / this.segmentKm(segment);
  }

  private segmentKm(segment: number): number {
    return this.alongKm[segment + 1]! - this.alongKm[segment]!;
  }

  private clampedAlongKm(segment: number, footKm: number): number {
    return this.alongKm[segment]! + Math.max(0, Math.min(this.segmentKm(segment), footKm));
  }
}

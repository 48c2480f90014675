import { type Vector, chordKm } from "./sphere";

/**
 * A line halved again and again, down to single segments. A part is named by its first and last vertex, and knows how
 * far it strays from the straight way between them, so most parts are ruled out without a look at their segments.
 */
export class LineParts {
  readonly lastVertex: number;
  /** x, y and z of each vertex. */
  private readonly coordinates: Float64Array;
  private readonly startKm: Float64Array;
  /** By the vertex at which a part is halved. */
  private readonly strays: Float64Array;

  constructor(vertices: readonly Vector[]) {
    const count = vertices.length;
    const numbers = new Float64Array(5 * count);
    this.lastVertex = count - 1;
    this.coordinates = numbers.subarray(0, 3 * count);
    this.startKm = numbers.subarray(3 * count, 4 * count);
    this.strays = numbers.subarray(4 * count);
    for (let index = 0; index < count; index++) {
      const vertex = vertices[index]!;
      this.coordinates[3 * index] = vertex.x;
      this.coordinates[3 * index + 1] = vertex.y;
      this.coordinates[3 * index + 2] = vertex.z;
      if (index > 0) this.startKm[index] = this.startKm[index - 1]! + chordKm(vertices[index - 1]!, vertex);
    }
    this.measureStrays(vertices, 0, this.lastVertex);
  }

  /** From a point to the straight way between a part's ends. The part itself is within `strayKm` of that figure. */
  straightKm(point: Vector, from: number, to: number): number {
    const { coordinates } = this;
    const x = point.x - coordinates[3 * from]!;
    const y = point.y - coordinates[3 * from + 1]!;
    const z = point.z - coordinates[3 * from + 2]!;
    const wayX = coordinates[3 * to]! - coordinates[3 * from]!;
    const wayY = coordinates[3 * to + 1]! - coordinates[3 * from + 1]!;
    const wayZ = coordinates[3 * to + 2]! - coordinates[3 * from + 2]!;
    const ahead = x * wayX + y * wayY + z * wayZ;
    const squared = wayX * wayX + wayY * wayY + wayZ * wayZ;
    const share = ahead <= 0 ? 0 : ahead >= squared ? 1 : ahead / squared;
    const offX = x - share * wayX;
    const offY = y - share * wayY;
    const offZ = z - share * wayZ;
    return Math.sqrt(offX * offX + offY * offY + offZ * offZ);
  }

  strayKm(from: number, to: number): number {
    return to - from === 1 ? 0 : this.strays[(from + to) >> 1]!;
  }

  /** How far past a segment's start the point lies, were the segment to run on both ways. */
  footKm(point: Vector, segment: number): number {
    const { coordinates } = this;
    const at = 3 * segment;
    const ahead =
      (point.x - coordinates[at]!) * (coordinates[at + 3]! - coordinates[at]!) +
      (point.y - coordinates[at + 1]!) * (coordinates[at + 4]! - coordinates[at + 1]!) +
      (point.z - coordinates[at + 2]!) * (coordinates[at + 5]! - coordinates[at + 2]!);
    return ahead === 0 ? 0 : ahead / this.segmentKm(segment);
  }

  segmentKm(segment: number): number {
    return this.startKm[segment + 1]! - this.startKm[segment]!;
  }

  /** From the line's start to the place on a segment that is nearest to a foot. */
  alongKm(segment: number, footKm: number): number {
    return this.startKm[segment]! + Math.max(0, Math.min(this.segmentKm(segment), footKm));
  }

  private measureStrays(vertices: readonly Vector[], from: number, to: number): void {
    if (to - from === 1) return;
    const middle = (from + to) >> 1;
    this.measureStrays(vertices, from, middle);
    this.measureStrays(vertices, middle, to);
    this.strays[middle] =
      this.straightKm(vertices[middle]!, from, to) + Math.max(this.strayKm(from, middle), this.strayKm(middle, to));
  }
}

import { EARTH_RADIUS_KM } from "@tagalong/contract";

import { NO_SLOT, STEPS_PER_DEGREE } from "./job-table";
import { RADIANS_PER_DEGREE, type Vector, toVector } from "./sphere";

const KM_PER_STEP = (EARTH_RADIUS_KM * RADIANS_PER_DEGREE) / STEPS_PER_DEGREE;
// Keeps a bound on the safe side of rounding errors.
const MARGIN_KM = 0.001;

export const vectorAt = (latSteps: number, lngSteps: number): Vector =>
  toVector(latSteps / STEPS_PER_DEGREE, lngSteps / STEPS_PER_DEGREE);

/** A box of rounded points, edges included. It either holds a chain of jobs, or is cut into two halves that do. */
export class Cell {
  readonly center: Vector;
  /** No point of the box is further from its centre. */
  readonly radiusKm: number;
  low: Cell | null = null;
  high: Cell | null = null;
  firstSlot = NO_SLOT;
  /** Jobs in the whole box. */
  count = 0;

  constructor(
    private readonly south: number,
    private readonly north: number,
    private readonly west: number,
    private readonly east: number,
  ) {
    this.center = vectorAt((south + north) / 2, (west + east) / 2);
    this.radiusKm = (Math.hypot(north - south, this.width()) / 2) * KM_PER_STEP + MARGIN_KM;
  }

  static earth(): Cell {
    return new Cell(-90 * STEPS_PER_DEGREE, 90 * STEPS_PER_DEGREE, -180 * STEPS_PER_DEGREE, 180 * STEPS_PER_DEGREE);
  }

  get isOnePoint(): boolean {
    return this.south === this.north && this.west === this.east;
  }

  /** Cuts across the longer side, which keeps cells compact near the poles too. */
  cut(): void {
    const { south, north, west, east } = this;
    if (north - south > this.width()) {
      const middle = (south + north) >> 1;
      this.low = new Cell(south, middle, west, east);
      this.high = new Cell(middle + 1, north, west, east);
    } else {
      const middle = (west + east) >> 1;
      this.low = new Cell(south, north, west, middle);
      this.high = new Cell(south, north, middle + 1, east);
    }
  }

  /** Null if the cell is not cut. */
  halfWith(lat: number, lng: number): Cell | null {
    return this.low && (lat <= this.low.north && lng <= this.low.east ? this.low : this.high);
  }

  /** Where it is widest, in steps of latitude. */
  private width(): number {
    const nearestEquator = Math.max(0, this.south, -this.north) / STEPS_PER_DEGREE;
    return (this.east - this.west) * Math.cos(nearestEquator * RADIANS_PER_DEGREE);
  }
}

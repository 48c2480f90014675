import { DETOUR_KM } from "@tagalong/contract";
import type { Point } from "@tagalong/contract";

import type { RouteLine } from "./route-line";
import { type Vector, arcKm, toVector } from "./sphere";

/** Where a search looks, and in what order. A rank is a whole number, lowest first; `Infinity` is outside. */
export interface Area {
  rank(pickup: Vector): number;
  /** No pickup within `radiusKm` of `center` ranks lower. `Infinity` also if all of them rank below `fromRank`. */
  lowestRank(center: Vector, radiusKm: number, fromRank: number): number;
  takes(pickup: Vector, dropoff: Vector): boolean;
}

const metres = (km: number): number => Math.round(Math.max(0, km) * 1000);

/** Ranks by metres from a point. */
export class Circle implements Area {
  private readonly center: Vector;

  constructor(
    center: Point,
    private readonly radiusKm: number,
  ) {
    this.center = toVector(center.lat, center.lng);
  }

  rank(pickup: Vector): number {
    const km = arcKm(this.center, pickup);
    return km > this.radiusKm ? Infinity : metres(km);
  }

  lowestRank(center: Vector, radiusKm: number, fromRank: number): number {
    const km = arcKm(this.center, center);
    return km - radiusKm > this.radiusKm || metres(km + radiusKm) < fromRank ? Infinity : metres(km - radiusKm);
  }

  takes(): boolean {
    return true;
  }

  awayKm(rank: number): number {
    return rank / 1000;
  }
}

const OFF_RANKS = metres(DETOUR_KM.max) + 1;
const travelRank = (alongKm: number, offKm: number): number =>
  metres(alongKm) * OFF_RANKS + Math.min(metres(offKm), OFF_RANKS - 1);

// The way back may take the other carriageway or the next street, and still count as passing a place again.
const PASS_SLACK_KM = 0.5;

/** Ranks by metres along a line, then by metres off it: all pickups behind the start are at 0, nearest first. */
export class Corridor implements Area {
  constructor(
    private readonly line: RouteLine,
    private readonly widthKm: number,
    private readonly hideAgainstTravel: boolean,
  ) {}

  rank(pickup: Vector): number {
    const position = this.line.locate(pickup, this.widthKm);
    return position ? travelRank(position.alongKm, position.offKm) : Infinity;
  }

  lowestRank(center: Vector, radiusKm: number, fromRank: number): number {
    const position = this.line.locate(center, this.widthKm + radiusKm);
    if (!position) return Infinity;
    const furthestKm = Math.min(position.offKm + radiusKm, this.widthKm);
    const { firstKm, lastKm } = this.line.passes(center, furthestKm + radiusKm, radiusKm);
    return travelRank(lastKm, furthestKm) < fromRank ? Infinity : travelRank(firstKm, position.offKm - radiusKm);
  }

  takes(pickup: Vector, dropoff: Vector): boolean {
    if (!this.line.locate(dropoff, this.widthKm)) return false;
    return !(this.hideAgainstTravel && this.isAgainstTravel(pickup, dropoff));
  }

  isAgainstTravel(pickup: Vector, dropoff: Vector): boolean {
    return metres(this.passes(dropoff).lastKm) < metres(this.passes(pickup).firstKm);
  }

  alongKm(rank: number): number {
    return Math.floor(rank / OFF_RANKS) / 1000;
  }

  private passes(point: Vector) {
    return this.line.passes(point, this.line.locate(point, Infinity)!.offKm + PASS_SLACK_KM);
  }
}

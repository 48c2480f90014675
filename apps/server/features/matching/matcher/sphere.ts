import { EARTH_RADIUS_KM, type Point, roundedPoint } from "@tagalong/contract";

/** A point in space, in km from the Earth's centre. Unlike degrees, it has no seam and no poles. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toVector(lat: number, lng: number): Vector {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxis * Math.cos(lng * RADIANS_PER_DEGREE),
    y: fromAxis * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_KM * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Where searches take one of a job's ends to be. */
export function roundedVector(point: Point): Vector {
  const { lat, lng } = roundedPoint(point);
  return toVector(lat, lng);
}

export function chordKm(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

export const arcKm = (from: Vector, to: Vector): number =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordKm(from, to) / (2 * EARTH_RADIUS_KM)));

/** The point a given share of the way along the great circle between two others. */
export function pointBetween(from: Vector, to: Vector, share: number): Vector {
  const angle = arcKm(from, to) / EARTH_RADIUS_KM;
  const fromWeight = Math.sin((1 - share) * angle) / Math.sin(angle);
  const toWeight = Math.sin(share * angle) / Math.sin(angle);
  return {
    x: from.x * fromWeight + to.x * toWeight,
    y: from.y * fromWeight + to.y * toWeight,
    z: from.z * fromWeight + to.z * toWeight,
  };
}

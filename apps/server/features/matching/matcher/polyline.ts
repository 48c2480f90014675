import { MAX_ROUTE_KM, type Point, decodeLine } from "@tagalong/contract";

import { ApiError } from "@server/lib/errors";

import { type Vector, arcKm, chordKm, pointBetween, toVector } from "./sphere";

export class UnusableLine extends ApiError {
  constructor(message: string) {
    super(400, "invalid", message, { polyline: message });
  }
}

// Pairs of numbers, each up to five continuation characters and a final one. The decoder itself accepts anything.
const ENCODED_PAIRS = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/;
// A straight piece of this length stays within 2 cm of the Earth's curve.
const MAX_SEGMENT_KM = 1;
// Well under the 1 m steps of the encoding; it only merges one place written two ways, as at a pole.
const SAME_PLACE_KM = 1e-7;

export function parsePolyline(polyline: string): Point[] {
  if (!ENCODED_PAIRS.test(polyline)) throw new UnusableLine("This route is not an encoded polyline");
  const points = decodeLine(polyline);
  if (points.some(({ lat, lng }) => Math.abs(lat) > 90 || Math.abs(lng) > 180)) {
    throw new UnusableLine("This route has a point that is not on Earth. Encode it with 5 digits.");
  }
  return points;
}

/** At least two vertices, with repeats dropped and long stretches cut up along their great circles. */
export function toVertices(points: readonly Point[]): Vector[] {
  const vertices: Vector[] = [];
  let totalKm = 0;
  for (const { lat, lng } of points) {
    const vertex = toVector(lat, lng);
    const previous = vertices.at(-1);
    if (previous) {
      const chord = chordKm(previous, vertex);
      if (chord < SAME_PLACE_KM) continue;
      const km = chord > MAX_SEGMENT_KM ? arcKm(previous, vertex) : chord;
      totalKm += km;
      if (totalKm > MAX_ROUTE_KM) {
        throw new UnusableLine(`This route is longer than ${MAX_ROUTE_KM} km. Plan it in shorter parts.`);
      }
      const pieces = Math.ceil(km / MAX_SEGMENT_KM);
      for (let piece = 1; piece < pieces; piece++) vertices.push(pointBetween(previous, vertex, piece / pieces));
    }
    vertices.push(vertex);
  }
  return vertices.length === 1 ? [...vertices, ...vertices] : vertices;
}

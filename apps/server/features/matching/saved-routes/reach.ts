import { type RawBuilder, sql } from "kysely";

import type { Point } from "@tagalong/contract";

import { parsePolyline, toVertices } from "../matcher/polyline";
import { roundedVector } from "../matcher/sphere";

/** The value of `traveler_routes.reach`. Refuses a line that cannot be searched. */
export function reachOf(polyline: string, maxDetourKm: number): string {
  const vertices = toVertices(parsePolyline(polyline));
  const corner = (outermost: (a: number, b: number) => number, paddingKm: number) =>
    (["x", "y"] as const).map(
      (axis) => vertices.map((vertex) => vertex[axis]).reduce((a, b) => outermost(a, b)) + paddingKm,
    );
  return `(${corner(Math.min, -maxDetourKm)}),(${corner(Math.max, maxDetourKm)})`;
}

/** A quick test that rules out the routes far from all of these points. */
export function reachesAny(points: Point[]): RawBuilder<boolean> {
  const vectors = points.map(roundedVector);
  return sql`exists (
    select from unnest(${vectors.map(({ x }) => x)}::float8[], ${vectors.map(({ y }) => y)}::float8[]) as spot (x, y)
    where reach @> point(x, y))`;
}

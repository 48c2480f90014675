import { buffer } from "@turf/buffer";

import type { Point } from "@tagalong/contract";

import { toPosition, unwrapped } from "./extent";
import type { MapArea } from "./types";

/** The outer ring of an area, then any holes. */
export function areaRings({ points, radiusKm }: MapArea): Point[][] {
  const [first] = points;
  if (!first) return [];
  const shape: GeoJSON.Geometry =
    points.length > 1
      ? { type: "LineString", coordinates: unwrapped(points).map(toPosition) }
      : { type: "Point", coordinates: toPosition(first) };
  const outline = buffer(shape, radiusKm, { units: "kilometers", steps: 16 })?.geometry;
  if (outline?.type !== "Polygon") return [];
  return outline.coordinates.map((ring) =>
    unwrapped(
      ring.map(([lng = 0, lat = 0]) => ({ lat, lng })),
      first.lng,
    ),
  );
}

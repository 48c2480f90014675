import simplify from "simplify-js";

import { EARTH_RADIUS_KM, type Point } from "@tagalong/contract";

import { drawable, unwrapped } from "./extent";
import type { MapArea } from "./types";

/** On the Mercator plane of the unit sphere, where a small circle stays a circle. */
interface Spot {
  x: number;
  y: number;
}

interface GridPoint extends Spot {
  column: number;
  row: number;
  /** How far inside the area it lies; negative outside. */
  depth: number;
}

const RADIAN = Math.PI / 180;

const toSpot = ({ lat, lng }: Point): Spot => ({ x: lng * RADIAN, y: Math.asinh(Math.tan(drawable(lat) * RADIAN)) });
const toPoint = ({ x, y }: Spot): Point => ({ lat: Math.atan(Math.sinh(y)) / RADIAN, lng: x / RADIAN });

function squaredDistance({ x, y }: Spot, from: Spot, to: Spot): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const share = Math.max(0, Math.min(1, ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1)));
  return (from.x + share * dx - x) ** 2 + (from.y + share * dy - y) ** 2;
}

/**
 * The outer edge of an area, for drawing: it follows the contour of the distance to the line from cell to cell of a
 * grid. A general polygon buffer gives the same picture, but takes seconds over a long road route.
 */
export function areaOutline({ points, radiusKm }: MapArea): Point[] {
  if (points.length === 0) return [];
  const spots = unwrapped(points).map(toSpot);
  const top = spots.reduce((highest, spot) => (spot.y > highest.y ? spot : highest));
  const reach = spots.reduce((most, { x, y }) => Math.max(most, Math.hypot(x - top.x, y - top.y)), 0);
  const radiusAt = (y: number) => (radiusKm / EARTH_RADIUS_KM) * Math.cosh(Math.min(Math.abs(y), Math.PI));
  const radius = radiusAt(spots.reduce((least, { y }) => Math.min(least, Math.abs(y)), Infinity));
  // Finer for a short trip, which is seen from closer.
  const cell = Math.min(radius / 2, Math.max(radius / 12, reach / 500));
  const line = simplify(spots, cell / 8);

  function probe(column: number, row: number): GridPoint {
    const spot = { x: top.x + column * cell, y: top.y + row * cell };
    const nearest = line.reduce(
      (least, to, index) => Math.min(least, squaredDistance(spot, line[index - 1] ?? to, to)),
      Infinity,
    );
    return { ...spot, column, row, depth: radiusAt(spot.y) - Math.sqrt(nearest) };
  }

  let startRow = 0;
  while (probe(0, startRow + 1).depth > 0) startRow++;
  let [inside, outside] = [probe(0, startRow), probe(0, startRow + 1)];
  const edge: Spot[] = [];
  do {
    const share = inside.depth / (inside.depth - outside.depth);
    edge.push({ x: inside.x + (outside.x - inside.x) * share, y: inside.y + (outside.y - inside.y) * share });
    const [across, up] = [outside.row - inside.row, inside.column - outside.column];
    const pastInside = probe(inside.column + across, inside.row + up);
    const pastOutside = probe(outside.column + across, outside.row + up);
    if (pastOutside.depth > 0) inside = pastOutside;
    else if (pastInside.depth > 0) [inside, outside] = [pastInside, pastOutside];
    else outside = pastInside;
  } while (inside.column !== 0 || inside.row !== startRow || outside.row !== startRow + 1);
  return [...edge, ...edge.slice(0, 1)].map(toPoint);
}

import { greatCircleKm } from "@tagalong/contract";

import { areaOutline } from "./area-outline";
import { extentOf } from "./extent";

const between = (from, to, steps) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    lat: from.lat + ((to.lat - from.lat) * step) / steps,
    lng: from.lng + ((to.lng - from.lng) * step) / steps,
  }));
const wrapped = ({ lat, lng }) => ({ lat, lng: ((lng + 540) % 360) - 180 });
const west = { lat: 39, lng: -98 };
const east = { lat: 39, lng: -97.9 };
const north = { lat: 39.02, lng: -97.92 };
const south = { lat: 38.98, lng: -97.92 };

test.each([
  ["one point", [{ lat: 39, lng: -98 }]],
  ["a start equal to its end", between({ lat: 39, lng: -98 }, { lat: 39, lng: -98 }, 1)],
  ["a line in the far north", between({ lat: 69.6, lng: 18.9 }, { lat: 69.7, lng: 19.3 }, 200)],
  ["a line over the antimeridian", between({ lat: -16.8, lng: 179.9 }, { lat: -16.7, lng: 180.1 }, 200).map(wrapped)],
  ["a hairpin", [...between(west, east, 100), ...between(east, { ...west, lat: 39.02 }, 100)]],
  ["a trip out and back", [...between(west, east, 100), ...between(east, west, 100)]],
  [
    "a line that crosses itself",
    [...between(west, east, 100), ...between(east, south, 50), ...between(south, north, 100)],
  ],
  ["a sharp corner", [...between(west, east, 100), ...between(east, { ...east, lat: 39.1 }, 100)]],
  ["a trip of 1,000 km", between({ lat: 35, lng: -100 }, { lat: 41, lng: -91 }, 2000)],
])("the outline around %s lies at the radius, in one piece", (_, points) => {
  const outline = areaOutline({ points, radiusKm: 3 });
  expect(outline.length).toBeGreaterThan(16);
  const strides = outline.map((corner, index) => greatCircleKm(corner, outline[index - 1] ?? corner));
  expect(Math.max(...strides)).toBeLessThan(2.5);
  for (const corner of outline.filter((_, index) => index % Math.ceil(outline.length / 40) === 0)) {
    expect(Math.abs(Math.min(...points.map((point) => greatCircleKm(point, corner))) - 3)).toBeLessThan(0.15);
  }
  const longitudes = outline.map(({ lng }) => lng);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(10);
});

test("the outline closes even at a pole", () => {
  const outline = areaOutline({ points: [{ lat: 90, lng: 0 }], radiusKm: 25 });
  expect(outline.length).toBeGreaterThan(16);
  expect(outline.at(-1)).toEqual(outline[0]);
});

test("the view of a trip over the antimeridian does not span the world", () => {
  const { west, east } = extentOf(
    [179.9, -179.9].map((lng) => ({ lat: -16.8, lng })),
    0,
  );
  expect(east - west).toBeCloseTo(0.2);
});

import { greatCircleKm } from "@tagalong/contract";

import { areaRings } from "./area-outline";
import { extentOf } from "./extent";

const between = (from, to, steps) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    lat: from.lat + ((to.lat - from.lat) * step) / steps,
    lng: from.lng + ((to.lng - from.lng) * step) / steps,
  }));
const wrapped = ({ lat, lng }) => ({ lat, lng: ((lng + 540) % 360) - 180 });

test.each([
  ["one point", [{ lat: 39, lng: -98 }]],
  ["a start equal to its end", between({ lat: 39, lng: -98 }, { lat: 39, lng: -98 }, 1)],
  ["a line in the far north", between({ lat: 69.6, lng: 18.9 }, { lat: 69.7, lng: 19.3 }, 200)],
  ["a line over the antimeridian", between({ lat: -16.8, lng: 179.9 }, { lat: -16.7, lng: 180.1 }, 200).map(wrapped)],
  ["a trip of 1,000 km", between({ lat: 35, lng: -100 }, { lat: 41, lng: -91 }, 3000)],
])("the outline around %s lies at the radius, in one piece", (_, points) => {
  const [outline] = areaRings({ points, radiusKm: 3 });
  expect(outline.length).toBeGreaterThan(16);
  for (const corner of outline) {
    expect(Math.min(...points.map((point) => greatCircleKm(point, corner)))).toBeCloseTo(3, 1);
  }
  const longitudes = outline.map(({ lng }) => lng);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(10);
});

test("the view of a trip over the antimeridian does not span the world", () => {
  const { west, east } = extentOf(
    [179.9, -179.9].map((lng) => ({ lat: -16.8, lng })),
    0,
  );
  expect(east - west).toBeCloseTo(0.2);
});

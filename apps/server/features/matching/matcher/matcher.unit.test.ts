import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { EARTH_RADIUS_KM, decodeLine, encodeLine, greatCircleKm, roundedPoint } from "@tagalong/contract";

import { Circle, Corridor } from "./areas";
import { findMatches } from "./find-matches";
import { JobGrid } from "./job-grid";
import { RouteLine } from "./route-line";
import { toVector } from "./sphere";

const RAD = Math.PI / 180;
const vector = ({ lat, lng }) => toVector(lat, lng);
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

// The reference works in angles and bearings, and shares no geometry with the matcher.
function bearing(from, to) {
  const [lat1, lat2, lng] = [from.lat * RAD, to.lat * RAD, (to.lng - from.lng) * RAD];
  return Math.atan2(
    Math.sin(lng) * Math.cos(lat2),
    Math.sin(lat2 - lat1) + 2 * Math.sin(lat1) * Math.cos(lat2) * Math.sin(lng / 2) ** 2,
  );
}

function travel(from, degrees, km) {
  const [lat, angle, course] = [from.lat * RAD, km / EARTH_RADIUS_KM, degrees * RAD];
  const up = Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(course);
  const out = Math.cos(lat) * Math.cos(angle) - Math.sin(lat) * Math.sin(angle) * Math.cos(course);
  const east = Math.sin(angle) * Math.sin(course);
  const lng = from.lng + Math.atan2(east, out) / RAD;
  return { lat: Math.atan2(up, Math.hypot(out, east)) / RAD, lng: ((lng + 540) % 360) - 180 };
}

function nearestOnEachSegment(points, point) {
  let startKm = 0;
  return points.map((from, index) => {
    const to = points[index + 1] ?? from;
    const lengthKm = greatCircleKm(from, to);
    const angle = greatCircleKm(from, point) / EARTH_RADIUS_KM;
    const turn = bearing(from, point) - bearing(from, to);
    const footKm = Math.atan2(Math.sin(angle) * Math.cos(turn), Math.cos(angle)) * EARTH_RADIUS_KM;
    const [withinKm, offKm] =
      footKm <= 0
        ? [0, greatCircleKm(from, point)]
        : footKm >= lengthKm
          ? [lengthKm, greatCircleKm(to, point)]
          : [footKm, Math.abs(Math.asin(Math.sin(angle) * Math.sin(turn))) * EARTH_RADIUS_KM];
    startKm += lengthKm;
    return { alongKm: startKm - lengthKm + withinKm, offKm };
  });
}
const offLineKm = (points, point) => Math.min(...nearestOnEachSegment(points, point).map(({ offKm }) => offKm));

const anywhere = fc.oneof(
  fc.record({ lat: between(-90, 90), lng: between(-180, 180) }),
  fc.record({ lat: between(-70, 70), lng: fc.constantFrom(-180, -179.99, 179.98, 180) }),
  fc.record({ lat: fc.constantFrom(-90, -89.98, 89.95, 90, 0), lng: between(-180, 180) }),
);

const stepKm = fc.oneof(between(0, 0.3), between(0, 4), fc.constant(0), between(0, 60));
const lines = fc
  .tuple(
    anywhere,
    fc.array(fc.tuple(between(0, 360), stepKm), { maxLength: 14 }),
    fc.constantFrom("open", "loop", "out and back"),
  )
  .map(([start, steps, shape]) => {
    const out = steps.reduce((points, step) => [...points, travel(points.at(-1), ...step)], [start]);
    const back = { open: [], loop: [start], "out and back": out.toReversed() }[shape];
    return decodeLine(encodeLine([...out, ...back]));
  });

const spot = fc.tuple(fc.nat(), between(0, 360), fc.oneof(between(0, 0.2), between(0, 3), between(0, 14)));
const near = (points, [index, degrees, km]) => travel(points[index % points.length], degrees, km);

const shippers = fc.sample(fc.uuid(), { seed: 1, numRuns: 4 });
const size = fc.constantFrom("S", "M", "L");
const jobSeeds = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    shipperId: fc.constantFrom(...shippers),
    from: spot,
    to: spot,
    sizeClass: size,
    feeCents: fc.constantFrom(800, 1300, 50_000),
    deliverByMs: fc.integer({ min: 0, max: 9 }),
    fate: fc.constantFrom("stays", "stays", "leaves", "returns"),
  }),
  { selector: (job) => job.id, minLength: 150, maxLength: 300 },
);
const filters = fc.record({
  sizes: fc.uniqueArray(size),
  minFeeCents: fc.constantFrom(undefined, 1300, 1301),
  dueAfter: fc.constantFrom(new Date(0), new Date(2)),
  limit: fc.integer({ min: 3, max: 40 }),
  hidden: fc.subarray(shippers, { maxLength: 2 }),
});

function populate(points, seeds) {
  const jobs = seeds.map((seed) => ({ ...seed, pickup: near(points, seed.from), dropoff: near(points, seed.to) }));
  const grid = new JobGrid();
  for (const job of jobs) grid.put(job);
  for (const job of jobs) if (job.fate !== "stays") grid.remove(job.id);
  for (const job of jobs) if (job.fate !== "leaves") grid.put(job);
  const open = jobs
    .filter((job) => job.fate !== "leaves")
    .map((job) => ({ ...job, pickup: roundedPoint(job.pickup), dropoff: roundedPoint(job.dropoff) }));
  return { grid, open };
}

function everyPage(grid, area, filter) {
  const matches = [];
  for (;;) {
    const page = findMatches(grid, { ...filter, area, after: matches.at(-1) }, filter.hidden);
    matches.push(...page);
    if (page.length < filter.limit) return matches;
  }
}

const passing = (jobs, { sizes, minFeeCents = 0, dueAfter, hidden }) =>
  jobs.filter(
    (job) =>
      (sizes.length === 0 || sizes.includes(job.sizeClass)) &&
      job.feeCents >= minFeeCents &&
      job.deliverByMs > dueAfter.getTime() &&
      !hidden.includes(job.shipperId),
  );

const rankedOneByOne = (jobs, area) =>
  jobs
    .map((job) => ({ rank: area.rank(vector(job.pickup), vector(job.dropoff), Infinity), id: job.id }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1));

const EDGE_KM = 0.0001;

describe("against brute force, anywhere on Earth", () => {
  test("a point's place on a line is the nearest of all its segments", () => {
    fc.assert(
      fc.property(lines, spot, (points, where) => {
        const point = near(points, where);
        const { alongKm, offKm } = new RouteLine(encodeLine(points)).locate(vector(point), Infinity);
        const nearestKm = offLineKm(points, point);
        expect(Math.abs(offKm - nearestKm)).toBeLessThan(EDGE_KM);
        const ties = nearestOnEachSegment(points, point).filter((each) => each.offKm < nearestKm + EDGE_KM);
        expect(Math.min(...ties.map((tie) => Math.abs(tie.alongKm - alongKm)))).toBeLessThan(0.002);
      }),
      { seed: 11, numRuns: 2000 },
    );
  });

  test("pages along a route list every job in the corridor once, in travel order", () => {
    let listedInAll = 0;
    fc.assert(
      fc.property(lines, between(1, 10), fc.boolean(), jobSeeds, filters, (points, widthKm, hide, seeds, filter) => {
        const { grid, open } = populate(points, seeds);
        const area = new Corridor(new RouteLine(encodeLine(points)), widthKm, hide);
        const matches = everyPage(grid, area, filter);
        expect(matches).toEqual(rankedOneByOne(passing(open, filter), area));

        const listed = new Set(matches.map(({ id }) => id));
        const misjudged = passing(open, filter).filter((job) => {
          const furthestKm = Math.max(offLineKm(points, job.pickup), offLineKm(points, job.dropoff));
          const hidden = hide && area.isAgainstTravel(vector(job.pickup), vector(job.dropoff));
          return Math.abs(furthestKm - widthKm) > EDGE_KM && listed.has(job.id) !== (furthestKm < widthKm && !hidden);
        });
        expect(misjudged).toEqual([]);
        listedInAll += listed.size;
      }),
      { seed: 12, numRuns: 120 },
    );
    expect(listedInAll).toBeGreaterThan(3000);
  });

  test("pages of a nearby search list every job in the radius once, nearest first", () => {
    fc.assert(
      fc.property(anywhere, between(1, 25), jobSeeds, filters, (center, radiusKm, seeds, filter) => {
        const { grid, open } = populate([center], seeds);
        const expected = passing(open, filter)
          .filter((job) => greatCircleKm(center, job.pickup) <= radiusKm)
          .map((job) => ({ rank: Math.round(greatCircleKm(center, job.pickup) * 1000), id: job.id }))
          .sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1));
        expect(everyPage(grid, new Circle(center, radiusKm), filter)).toEqual(expected);
      }),
      { seed: 13, numRuns: 60 },
    );
  });

  test("no job is against a trip that goes out and comes back the same way", () => {
    fc.assert(
      fc.property(lines, spot, spot, (out, from, to) => {
        const area = new Corridor(new RouteLine(encodeLine([...out, ...out.toReversed()])), 10, false);
        return !area.isAgainstTravel(vector(near(out, from)), vector(near(out, to)));
      }),
      { seed: 14, numRuns: 300 },
    );
  });
});

describe("along one road", () => {
  const a = { lat: 40, lng: -83 };
  const at = (eastKm, northKm = 0) => travel(travel(a, 90, eastKm), 0, northKm);
  const b = at(20);
  const ids = fc.sample(fc.uuid(), { seed: 2, numRuns: 5000 });

  function search(points, trips, widthKm = 2, limit = 20) {
    const grid = new JobGrid();
    trips.forEach(([pickup, dropoff], index) => {
      grid.put({ id: ids[index], shipperId: ids[0], pickup, dropoff, sizeClass: "S", feeCents: 800, deliverByMs: 1 });
    });
    const area = new Corridor(new RouteLine(encodeLine(points)), widthKm, false);
    return findMatches(grid, { area, dueAfter: new Date(0), limit }, []).map(({ id }) => {
      const job = ids.indexOf(id);
      return { job, against: area.isAgainstTravel(...trips[job].map(vector)) };
    });
  }

  test("distance is to the nearest segment, however far its ends are", () => {
    expect(search([a, b], [[at(9, 1.8), at(12, -1.8)]])).toEqual([{ job: 0, against: false }]);
  });

  test("a job that runs back along the line is listed and marked", () => {
    expect(search([a, b], [[at(12, 1.8), at(11.5, 1.8)]])).toEqual([{ job: 0, against: true }]);
  });

  test("pickups behind the start come first, nearest first", () => {
    const trips = [at(0.3), at(-1.5), at(-0.5)].map((pickup) => [pickup, b]);
    expect(search([a, b], trips).map(({ job }) => job)).toEqual([2, 1, 0]);
  });

  test("field case: repeated vertices", () => {
    const trips = [
      [at(10, 1), at(5)],
      [at(2), at(10, -1)],
    ];
    const expected = [
      { job: 1, against: false },
      { job: 0, against: true },
    ];
    expect(search([a, at(10), b], trips)).toEqual(expected);
    expect(search([a, a, at(10), at(10), b, b], trips)).toEqual(expected);
  });

  test("field case: out and back", () => {
    expect(search([a, b, a], [[b, a]])).toEqual([{ job: 0, against: false }]);
    const backByTheNextStreet = [a, b, at(20, 0.3), at(0, 0.3)];
    expect(search(backByTheNextStreet, [[b, a]])).toEqual([{ job: 0, against: false }]);
  });

  test("a trip of 1,000 km with a bend every 40 m is searched to its end", () => {
    const road = Array.from({ length: 25_001 }, (_, step) => at(step * 0.04, Math.sin(step / 30) * 0.4));
    const strays = Array.from({ length: 4000 }, (_, step) => [at(step / 4), at(step / 4, 30)]);
    expect(search(road, [[at(990), at(999)], ...strays], 10)).toEqual([{ job: 0, against: false }]);
  });

  test("a scribble is given up on", () => {
    const scribble = Array.from({ length: 40_000 }, (_, step) => travel(a, step * 137.5, 0.05));
    const trips = Array.from({ length: 4000 }, (_, step) => [travel(a, step, 1 + step / 1000), a]);
    expect(() => search(scribble, trips, 10)).toThrow("doubles back too often");
  });

  test.each([
    ["plain words", "not a polyline!", "not an encoded polyline"],
    ["a cut-off number", encodeLine([a, b]).slice(0, -1), "not an encoded polyline"],
    ["a latitude alone", "_p~iF", "not an encoded polyline"],
    ["an endless number", "~".repeat(200_000), "not an encoded polyline"],
    ["six digits", encodeLine([{ lat: 400, lng: -830 }]), "not on Earth"],
    ["opposite ends of the Earth", encodeLine([a, { lat: -40, lng: 97 }]), "longer than 5000 km"],
  ])("a line of %s is refused", (_name, polyline, message) => {
    expect(() => new RouteLine(polyline)).toThrow(message);
  });
});

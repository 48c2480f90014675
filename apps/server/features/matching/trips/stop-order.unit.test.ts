import fc from "fast-check";
import { expect, test } from "vitest";

import { END, MINUTES_PER_STOP, START, dropoffOf, jobsToLeaveOut, pickupOf, quickestSchedule } from "./stop-order";

const PLACES = 12;
const minutes = fc.oneof(
  { weight: 30, arbitrary: fc.integer({ min: 0, max: 30 }) },
  { weight: 1, arbitrary: fc.constant(Infinity) },
);
// One-way streets and missing roads: the two directions differ, and a way round may beat the direct one.
const roads = fc
  .array(minutes, { minLength: PLACES ** 2, maxLength: PLACES ** 2 })
  .map((table) => (from, to) => table[from * PLACES + to]);
const window = fc
  .tuple(fc.integer({ min: -60, max: 90 }), fc.integer({ min: 60, max: 160 }))
  .map(([readyMin, lengthMin]) => ({ readyMin, dueMin: readyMin + lengthMin }));
const windowsOf = (minLength, maxLength) =>
  fc.array(window, { minLength, maxLength }).map((each) => new Map(each.entries()));

function* everyOrder(pickups, dropoffs = []) {
  if (pickups.length + dropoffs.length === 0) yield [];
  const without = (jobs, job) => jobs.filter((other) => other !== job);
  for (const job of pickups) {
    for (const rest of everyOrder(without(pickups, job), [...dropoffs, job])) yield [[job, "pickup"], ...rest];
  }
  for (const job of dropoffs) {
    for (const rest of everyOrder(pickups, without(dropoffs, job))) yield [[job, "dropoff"], ...rest];
  }
}

function drivenThrough(order, windows, drive) {
  let [place, now, driveMin] = [START, 0, 0];
  for (const [job, kind] of order) {
    const next = kind === "pickup" ? pickupOf(job) : dropoffOf(job);
    driveMin += drive(place, next);
    now += drive(place, next);
    if (kind === "pickup") now = Math.max(now, windows.get(job).readyMin);
    else if (now > windows.get(job).dueMin) return null;
    now += MINUTES_PER_STOP;
    place = next;
  }
  const endMin = now + drive(place, END);
  return endMin === Infinity ? null : { endMin, driveMin: driveMin + drive(place, END) };
}

const bruteForce = (windows, drive) =>
  Array.from(everyOrder([...windows.keys()]), (order) => drivenThrough(order, windows, drive))
    .filter(Boolean)
    .sort((a, b) => a.endMin - b.endMin || a.driveMin - b.driveMin)[0] ?? null;

test.each([
  [1, 4, 150],
  [5, 5, 3],
])("the order of %i to %i jobs is as quick as the best of all orders", (fewest, most, numRuns) => {
  let planned = 0;
  fc.assert(
    fc.property(windowsOf(fewest, most), roads, (windows, drive) => {
      const best = bruteForce(windows, drive);
      const schedule = quickestSchedule(windows, drive);
      if (!best) return void expect(schedule).toBeNull();
      planned++;
      expect(schedule).toMatchObject(best);
      const order = schedule.visits.map(({ job, kind }) => [job, kind]);
      expect(drivenThrough(order, windows, drive)).toEqual(best);
      for (const job of windows.keys()) {
        expect(order.filter(([each]) => each === job).map(([, kind]) => kind)).toEqual(["pickup", "dropoff"]);
      }
    }),
    { seed: 21, numRuns },
  );
  expect(planned).toBeGreaterThan(numRuns / 3);
});

test("the Traveler waits for an item that is not ready", () => {
  expect(quickestSchedule(new Map([[0, { readyMin: 25, dueMin: 85 }]]), () => 10)).toMatchObject({
    visits: [
      { kind: "pickup", arriveMin: 10, waitMin: 15 },
      { kind: "dropoff", arriveMin: 38, waitMin: 0 },
    ],
    driveMin: 30,
    endMin: 51,
  });
});

test("of two jobs that clash, the one that earns less is left out", () => {
  const windows = new Map([24, 24, 500].map((dueMin, job) => [job, { readyMin: 0, dueMin }]));
  expect(quickestSchedule(windows, () => 10)).toBeNull();
  expect(
    jobsToLeaveOut(
      windows,
      () => 10,
      (job) => [900, 700, 640][job],
    ),
  ).toEqual([1]);
});

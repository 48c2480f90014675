import { HOUR, after } from "@tagalong/contract";

import { checkRequest, firstStepWith, toProblems } from "./request-rules";
import { blankRequest, valuesOfDraft } from "./request-values";

const now = new Date("2027-03-14T15:20:45Z");
const filled = {
  ...blankRequest(now),
  pickup: { lat: 39, lng: -98, label: "Here" },
  dropoff: { lat: 39.036, lng: -98, label: "There" },
  itemTitle: "Books",
  weightKg: "2",
};
const check = (changes, at = now) => checkRequest({ ...filled, ...changes }, at);

test.each([
  [{ weightKg: "2,5" }, { weightKg: 2.5 }],
  [{ weightKg: " 2.5 kg" }, { weightKg: 2.5 }],
  [{ fee: "$13" }, { feeCents: 1300 }],
  [{ fee: "13.00" }, { feeCents: 1300 }],
])("field case: numbers as typed, %j", (typed, terms) => {
  expect(check(typed).terms).toMatchObject(terms);
});

test("the fee follows the suggestion until it is typed", () => {
  expect(["S", "M", "L"].map((sizeClass) => check({ sizeClass }).terms.feeCents)).toEqual([1100, 1300, 1600]);
  expect(check({ sizeClass: "L", fee: "9" }).terms.feeCents).toBe(900);
  expect(check({ fee: "" }).problems).toEqual({ fee: "Enter a number, such as 13.50" });
});

test("a form left for a day still means now, while a chosen time that has passed leads back to its step", () => {
  const nextDay = after(now, 24 * HOUR);
  expect(check({}, nextDay).terms).toMatchObject({
    readyAt: "2027-03-15T15:20:00.000Z",
    deliverBy: "2027-03-15T19:20:00.000Z",
  });
  const { terms, problems } = check({ ready: "later" }, nextDay);
  expect([terms, firstStepWith(problems)]).toEqual([undefined, 3]);
});

test.each([
  [{}],
  [{ ready: "later", within: 24 }],
  [{ ready: "later", within: "custom", deliverBy: "2027-03-14T21:10:00.000Z", fee: "20" }],
])("a draft reopens with the terms that it was saved with, %j", (changes) => {
  const { terms } = check(changes);
  expect(checkRequest(valuesOfDraft({ ...terms, distanceKm: 4 }, now), now).terms).toEqual(terms);
});

test("the server's messages find their fields", () => {
  const fields = { feeCents: "Too low", "dropoff.label": "Too long" };
  expect(toProblems(Object.entries(fields))).toEqual({ fee: "Too low", dropoff: "Too long" });
});

import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  DAY,
  HOUR,
  MAX_POLYLINE_CHARACTERS,
  acceptDelivery,
  after,
  blockUser,
  cancelDelivery,
  deliverySchema,
  encodeLine,
  getDelivery,
  roundedPoint,
  searchAlongRoute,
  searchNearby,
  unblockUser,
} from "@tagalong/contract";

import { addRating, updateUser } from "@server/features/users";
import { startTestServer } from "@server/testing";
import { deliveryIn, shifted, signUpTraveler } from "@server/testing/deliveries";
import { postJob } from "@server/testing/jobs";

const start = { lat: 39.00012, lng: -98.00034 };
const at = (eastKm, northKm = 0) => shifted(start, northKm, eastKm);
const polyline = encodeLine([start, at(20)]);

let server, shipper, traveler;
const post = (from, to, terms) => postJob(server, shipper, [from, to], terms);
const idsOf = (page) => page.items.map(({ id }) => id);
const nearby = (query = {}, viewer = traveler) => viewer.call(searchNearby, { query: { ...start, ...query } });
const along = (body = {}) => traveler.call(searchAlongRoute, { body: { polyline, maxDetourKm: 2, ...body } });

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  // The jobs of earlier tests lapse.
  server.clock.advance(2 * DAY);
  shipper = await server.signUp();
  traveler = await signUpTraveler(server);
});
afterAll(() => server.close());

describe("nearby search", () => {
  test("acceptance 4: an open job is visible 3 km away with a 5 km radius, and a draft is not", async () => {
    await deliveryIn(server, "draft");
    const { id, delivery } = await deliveryIn(server, "open");
    const page = await nearby(shifted(delivery.pickup, 0, 3));
    expect(idsOf(page)).toEqual([id]);
    expect(page.items[0].awayKm).toBeCloseTo(3, 1);
    expect(idsOf(await nearby({ ...shifted(delivery.pickup, 0, 3), radiusKm: 2 }))).toEqual([]);
  });

  test("a card shows exactly what a visitor sees of the Delivery", async () => {
    const id = await post(at(1), at(3), { photoUrls: [await shipper.uploadPhoto()] });
    const visitorsView = deliverySchema.parse(await traveler.call(getDelivery, { params: { id } }));
    expect((await nearby()).items).toEqual([{ ...visitorsView, awayKm: expect.any(Number) }]);
    expect(visitorsView).toMatchObject({ pickup: roundedPoint(at(1)), note: null });
  });

  test("the edge of the radius tells nothing of the exact address", async () => {
    const center = { lat: 39, lng: -98 };
    const ids = [];
    for (const lat of [39.00951, 39.01049]) ids.push(await post({ lat, lng: -98 }, at(3)));
    expect(idsOf(await nearby({ ...center, radiusKm: 1.111 }))).toEqual([]);
    expect(idsOf(await nearby({ ...center, radiusKm: 1.113 }))).toEqual(ids.sort());
  });

  test("filters by one size, several sizes and the fee", async () => {
    const small = await post(at(1), at(3), { sizeClass: "S", feeCents: 800 });
    const medium = await post(at(2), at(3), { sizeClass: "M", feeCents: 1300 });
    const large = await post(at(3), at(4), { sizeClass: "L", feeCents: 2000 });
    expect(idsOf(await nearby({ size: "M" }))).toEqual([medium]);
    expect(idsOf(await nearby({ size: "L,S" }))).toEqual([small, large]);
    expect(idsOf(await nearby({ size: ["L", "S"] }))).toEqual([small, large]);
    expect(idsOf(await nearby({ size: "", minFeeCents: 1300 }))).toEqual([medium, large]);
    expect(idsOf(await along({ size: "S" }))).toEqual([small]);
    expect(idsOf(await along({ size: ["S", "M"], minFeeCents: 801 }))).toEqual([medium]);
  });

  test("never lists the viewer's own job, or one across a block either way", async () => {
    const id = await post(at(1), at(3));
    expect(idsOf(await nearby({}, shipper))).toEqual([]);
    for (const [one, other] of [
      [traveler, shipper],
      [shipper, traveler],
    ]) {
      await one.call(blockUser, { params: { id: other.id } });
      const bystander = await server.signUp();
      expect((await Promise.all([nearby(), along(), nearby({}, bystander)])).map(idsOf)).toEqual([[], [], [id]]);
      await one.call(unblockUser, { params: { id: other.id } });
      expect(idsOf(await nearby())).toEqual([id]);
    }
  });

  test("a job goes when accepted, returns when given back, and goes at deliverBy before it is expired", async () => {
    const id = await post(at(1), at(3));
    const other = await signUpTraveler(server);
    expect(idsOf(await nearby())).toEqual([id]);
    await other.call(acceptDelivery, { params: { id } });
    expect(idsOf(await nearby())).toEqual([]);
    await other.call(cancelDelivery, { params: { id } });
    server.clock.advance(4 * HOUR - 1);
    expect(idsOf(await nearby())).toEqual([id]);
    server.clock.advance(1);
    expect(idsOf(await nearby())).toEqual([]);
  });

  test("a Shipper's new name and rating are on their cards at once", async () => {
    await post(at(1), at(3));
    await post(at(2), at(3));
    const shippers = async () => (await nearby()).items.map((job) => job.shipper);
    expect(await shippers()).toMatchObject(Array(2).fill({ displayName: "Sample User", ratingCount: 0 }));
    await updateUser(server.context.db, shipper.id, { displayName: "Renamed" });
    expect(await shippers()).toMatchObject(Array(2).fill({ displayName: "Renamed" }));
    await server.context.db.transaction().execute((tx) => addRating(tx, shipper.id, { stars: 4, count: 1 }));
    expect(await shippers()).toMatchObject(Array(2).fill({ ratingAvg: 4, ratingCount: 1 }));
  });
});

describe("route search", () => {
  test("acceptance 6: with a 2 km detour, a job whose drop-off is 4 km off the route is not listed", async () => {
    const within = await post(at(5, 1), at(12, -1.5));
    const beyond = await post(at(6, 1), at(12, 4));
    expect(idsOf(await along())).toEqual([within]);
    expect(idsOf(await along({ maxDetourKm: 5 }))).toEqual([within, beyond]);
  });

  test("a job against travel is marked, and hidden on request", async () => {
    const back = await post(at(15), at(4));
    const forward = await post(at(3), at(9));
    expect((await along()).items).toMatchObject([
      { id: forward, againstTravel: false, alongKm: expect.closeTo(3, 1) },
      { id: back, againstTravel: true, alongKm: expect.closeTo(15, 1) },
    ]);
    expect(idsOf(await along({ hideAgainstTravel: true }))).toEqual([forward]);
  });

  test("jobs due before the departure are left out", async () => {
    const now = server.clock.now();
    const soon = await post(at(1), at(9));
    const later = await post(at(2), at(9), { deliverBy: after(now, 9 * HOUR).toISOString() });
    expect(idsOf(await along({ departAt: after(now, 5 * HOUR).toISOString() }))).toEqual([later]);
    expect(idsOf(await along({ departAt: after(now, -9 * DAY).toISOString() }))).toEqual([soon, later]);
  });

  test("pages neither skip nor repeat while jobs come and go", async () => {
    const tied = [await post(at(4), at(9)), await post(at(4), at(9)), await post(at(4), at(9))].sort();
    const [first, last] = [await post(at(1), at(9)), await post(at(8), at(9))];
    const pageOne = await along({ limit: 2 });
    expect(idsOf(pageOne)).toEqual([first, tied[0]]);

    for (const id of idsOf(pageOne)) await shipper.call(cancelDelivery, { params: { id } });
    await post(at(2), at(9));
    const posted = await post(at(6), at(9));
    const pageTwo = await along({ limit: 2, cursor: pageOne.nextCursor });
    const pageThree = await along({ limit: 2, cursor: pageTwo.nextCursor });
    expect([...idsOf(pageTwo), ...idsOf(pageThree)]).toEqual([tied[1], tied[2], posted, last]);
    expect(pageThree.nextCursor).toBeNull();
  });

  test("works across the antimeridian", async () => {
    const id = await post({ lat: -16.8, lng: 179.97 }, { lat: -16.81, lng: -179.96 });
    const line = encodeLine([179.9, -179.9].map((lng) => ({ lat: -16.8, lng })));
    expect((await along({ polyline: line })).items).toMatchObject([{ id, againstTravel: false }]);
    expect(idsOf(await nearby({ lat: -16.8, lng: -179.995 }))).toEqual([id]);
  });

  test.each([
    [{ polyline: "Main Street" }, "polyline", "not an encoded polyline"],
    [{ polyline: "?".repeat(MAX_POLYLINE_CHARACTERS + 2) }, "polyline", "too many points"],
    [{ maxDetourKm: 11 }, "maxDetourKm", "1 to 10 km"],
    [{ cursor: "page-2" }, "cursor", "does not belong"],
  ])("bad input %# is refused by its field", async (input, field, message) => {
    const reply = await traveler.attempt(searchAlongRoute, { body: { polyline, maxDetourKm: 2, ...input } });
    expect(reply).toMatchObject({ status: 400, body: { fields: { [field]: expect.stringContaining(message) } } });
  });
});

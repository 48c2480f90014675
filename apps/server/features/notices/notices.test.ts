import { afterAll, beforeAll, expect, test } from "vitest";

import { cancelDelivery, listNotices, markNoticesSeen, updateMe } from "@tagalong/contract";

import { deliveryIn, startTestServer } from "@server/testing";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const titles = async (user) => (await user.call(listNotices)).items.map(({ title }) => title);

test("each change reaches the other party through the channel once, even when a handler fails", async () => {
  const received = [];
  server.context.push.onReceive(() => Promise.reject(new Error("no signal")));
  server.context.push.onReceive((message) => received.push(message));
  const { id, shipper } = await deliveryIn(server, "delivered");
  await Promise.all([server.runDueWork(), server.runDueWork()]);

  const toShipper = received.filter(({ userId }) => userId === shipper.id);
  expect(toShipper.map(({ title }) => title).sort()).toEqual([
    "A Traveler accepted your delivery",
    "Your item was delivered",
    "Your item was picked up",
  ]);
  expect(toShipper[0].data).toMatchObject({ kind: "delivery", targetId: id });
});

test("a notice is listed until its own user marks it as seen", async () => {
  const { shipper, traveler } = await deliveryIn(server, "picked_up");
  const body = { ids: [(await shipper.call(listNotices)).items[0].id] };
  await traveler.call(markNoticesSeen, { body });
  expect(await titles(shipper)).toEqual(["A Traveler accepted your delivery", "Your item was picked up"]);
  await shipper.call(markNoticesSeen, { body });
  expect(await titles(shipper)).toEqual(["Your item was picked up"]);
});

test("a user who turned notices off gets none", async () => {
  const { params, shipper, traveler } = await deliveryIn(server, "accepted");
  await traveler.call(updateMe, { body: { noticesEnabled: false } });
  await shipper.call(cancelDelivery, { params });
  expect(await titles(traveler)).toEqual([]);
});

import { afterAll, expect, test } from "vitest";

import { HOUR, fileReport, listNotices, markNoticesSeen, retryStuckPayment } from "@tagalong/contract";

import { deliveryIn, letTimePass, startTestServer } from "@server/testing";

const server = await startTestServer({ settings: { OPERATORS: "first@example.com,second@example.com" } });
const first = await server.signUp({ email: "first@example.com" });
const second = await server.signUp({ email: "second@example.com" });
afterAll(() => server.close());

async function takeDeskNotices(user) {
  const { items } = await user.call(listNotices);
  await user.call(markNoticesSeen, { body: { ids: items.map(({ id }) => id) } });
  return items.map(({ kind }) => kind).filter((kind) => kind !== "delivery");
}
const toldOf = (...users) => Promise.all(users.map(takeDeskNotices));

test("a dispute is announced to the operators who can decide it", async () => {
  const { traveler } = await deliveryIn(server, "disputed", { shipper: second });
  expect(await toldOf(first, second, traveler)).toEqual([["dispute"], [], []]);
});

test("a report is announced once, and not to its writer or the accused", async () => {
  const user = await server.signUp();
  const report = (by, { id }) => by.call(fileReport, { body: { target: "user", targetId: id, reason: "spam" } });
  await report(user, second);
  await report(user, second);
  expect(await toldOf(first, second)).toEqual([["report"], []]);
  await report(first, user);
  expect(await toldOf(first, second)).toEqual([[], ["report"]]);
});

test("a payment is announced when it gets stuck, and not again when a retry fails", async () => {
  const { params } = await deliveryIn(server, "delivered", { shipper: second, paymentMethod: "card_capture_fails" });
  expect(await toldOf(first)).toEqual([[]]);
  await letTimePass(server, 25 * HOUR);
  expect(await toldOf(first, second)).toEqual([["payment"], []]);
  expect((await first.call(retryStuckPayment, { params })).outcome).toBe("declined");
  expect(await toldOf(first)).toEqual([[]]);
});

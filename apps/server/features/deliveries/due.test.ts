import { afterAll, expect, test } from "vitest";

import { HOUR, SECOND, getDelivery } from "@tagalong/contract";

import { deliveryIn, startTestServer } from "@server/testing";

const server = await startTestServer();
const { db } = server.context;
afterAll(() => server.close());

const stateOf = async ({ shipper, params }) => (await shipper.call(getDelivery, { params })).state;
const setFee = ({ id }, feeCents) => db.updateTable("deliveries").set({ feeCents }).where("id", "=", id).execute();

test("a job that cannot be expired is reported, and holds up no other", async () => {
  const damaged = await deliveryIn(server, "open");
  server.clock.advance(SECOND);
  const sound = await deliveryIn(server, "open");
  await setFee(damaged, 999);
  server.clock.advance(4 * HOUR);
  await expect(server.runDueWork()).rejects.toThrow();
  expect([await stateOf(damaged), await stateOf(sound)]).toEqual(["open", "expired"]);

  await setFee(damaged, 1300);
  await server.runDueWork();
  expect(await stateOf(damaged)).toBe("expired");
});

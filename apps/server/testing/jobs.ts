import { type DeliveryTerms, type Point, createDelivery, payDelivery } from "@tagalong/contract";

import type { TestUser } from "./client";
import { sampleTerms } from "./deliveries";
import type { Stage } from "./server";

/** Posts an open job between two points, and resolves to its id. */
export async function postJob(
  server: Stage,
  shipper: TestUser,
  [from, to]: [Point, Point],
  terms: Partial<DeliveryTerms> = {},
): Promise<string> {
  const pickup = { ...from, label: "12 Sample Street" };
  const dropoff = { ...to, label: "98 Example Avenue" };
  const { id } = await shipper.call(createDelivery, { body: sampleTerms(server, { pickup, dropoff, ...terms }) });
  await shipper.call(payDelivery, { params: { id }, body: { paymentMethod: "card_ok" } });
  return id;
}

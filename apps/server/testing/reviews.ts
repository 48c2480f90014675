import { type CallOf, type Page, type Review, SECOND, createReview } from "@tagalong/contract";

import type { TestUser } from "./client";
import { type Scene, deliveryIn } from "./deliveries";
import type { TestServer } from "./server";

/** A delivered Delivery whose Shipper has reviewed its Traveler. A second passes between the steps, to order them. */
export async function reviewedDelivery(
  server: TestServer,
  body: CallOf<typeof createReview>["body"],
  cast: { shipper?: TestUser; traveler?: TestUser } = {},
): Promise<Scene & { review: Review }> {
  const scene = await deliveryIn(server, "delivered", cast);
  server.clock.advance(SECOND);
  const review = await scene.shipper.call(createReview, { params: scene.params, body });
  server.clock.advance(SECOND);
  return { ...scene, review };
}

/** Every item of a list, read page by page. */
export async function allPages<Item>(
  readPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await readPage(cursor);
  return nextCursor ? [...items, ...(await allPages(readPage, nextCursor))] : items;
}

import { randomUUID } from "node:crypto";

import {
  type DeliveryState,
  acceptDelivery,
  after,
  createDelivery,
  createReview,
  getProgress,
  handOverDelivery,
  payDelivery,
  pickUpDelivery,
  searchNearby,
  sendMessage,
  uploadPings,
} from "@tagalong/contract";

import type { TestUser } from "./client";
import { sampleTerms, shifted } from "./deliveries";
import type { Stage } from "./server";

/** All that the server has acknowledged of one Delivery. */
export interface Acknowledged {
  id: string;
  shipper: TestUser;
  states: DeliveryState[];
  /** Every Traveler who was told that the job is theirs. */
  winners: TestUser[];
  photos: { owner: TestUser; url: string }[];
  pingTimes: string[];
  messageIds: string[];
  reviewId?: string;
}

/** One whole Delivery, with the Travelers racing for it. `record` gets it at once, and it grows with each answer. */
export async function carryDelivery(
  stage: Stage,
  shipper: TestUser,
  travelers: TestUser[],
  record?: (acknowledged: Acknowledged) => void,
): Promise<void> {
  const draft = await shipper.call(createDelivery, { body: sampleTerms(stage), idempotencyKey: randomUUID() });
  const known: Acknowledged = {
    id: draft.id,
    shipper,
    states: [],
    winners: [],
    photos: [],
    pingTimes: [],
    messageIds: [],
  };
  record?.(known);
  const step = () => ({ params: { id: draft.id }, idempotencyKey: randomUUID() });

  known.states.push((await shipper.call(payDelivery, { ...step(), body: { paymentMethod: "card_ok" } })).state);
  await Promise.all(
    travelers.map(async (rival) => {
      await rival.call(searchNearby, { query: { lat: draft.pickup.lat, lng: draft.pickup.lng } });
      const { status, body } = await rival.attempt(acceptDelivery, step());
      if (status === 200) known.winners.push(rival);
      else if (status !== 409) throw new Error(`Accept: ${status} ${body.message}`);
    }),
  );
  const [traveler] = known.winners;
  if (!traveler) throw new Error("Every Traveler was told that the job is gone");

  async function takePhoto(owner: TestUser): Promise<string> {
    const url = await owner.uploadPhoto();
    known.photos.push({ owner, url });
    return url;
  }

  known.messageIds.push((await shipper.call(sendMessage, { ...step(), body: { body: "It is by the door" } })).id);
  const pickup = { photoUrl: await takePhoto(traveler) };
  known.states.push((await traveler.call(pickUpDelivery, { ...step(), body: pickup })).state);
  for (const km of [1, 2, 3]) {
    const recordedAt = after(stage.clock.now(), km).toISOString();
    const ping = { ...shifted(draft.pickup, km), accuracyM: 8, recordedAt };
    const { accepted } = await traveler.call(uploadPings, { ...step(), body: [ping] });
    if (accepted > 0) known.pingTimes.push(recordedAt);
    await shipper.call(getProgress, step());
  }
  const handover = { code: draft.handoverCode ?? "", photoUrl: await takePhoto(traveler) };
  known.states.push((await traveler.call(handOverDelivery, { ...step(), body: handover })).state);
  known.reviewId = (await shipper.call(createReview, { ...step(), body: { stars: 5 } })).id;
}

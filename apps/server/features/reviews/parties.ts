import type { Role } from "@tagalong/contract";

import type { Database } from "@server/adapters/database";
import { notFound } from "@server/lib/errors";

interface OtherParty {
  /** Null until a Traveler accepts. */
  otherId: string | null;
  otherRole: Role;
  isDelivered: boolean;
}

/** To anyone but its two parties, the Delivery is not found. */
export async function otherPartyOf(db: Database, deliveryId: string, viewerId: string): Promise<OtherParty> {
  const { shipperId, travelerId, state } = await db
    .selectFrom("deliveries")
    .select(["shipperId", "travelerId", "state"])
    .where("id", "=", deliveryId)
    .where("discardedAt", "is", null)
    .executeTakeFirstOrThrow(notFound);
  const isDelivered = state === "delivered";
  if (viewerId === shipperId) return { otherId: travelerId, otherRole: "traveler", isDelivered };
  if (viewerId === travelerId) return { otherId: shipperId, otherRole: "shipper", isDelivered };
  throw notFound();
}

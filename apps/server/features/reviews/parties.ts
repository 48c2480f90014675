import type { Role } from "@tagalong/contract";

import type { Database } from "@server/adapters/database";
import { findDelivery, requireParty } from "@server/features/deliveries";

interface OtherParty {
  /** Null until a Traveler accepts. */
  otherId: string | null;
  otherRole: Role;
  isDelivered: boolean;
}

export async function otherPartyOf(db: Database, deliveryId: string, viewerId: string): Promise<OtherParty> {
  const delivery = await findDelivery(db, deliveryId);
  const isDelivered = delivery.state === "delivered";
  return requireParty(delivery, viewerId) === "shipper"
    ? { otherId: delivery.travelerId, otherRole: "traveler", isDelivered }
    : { otherId: delivery.shipperId, otherRole: "shipper", isDelivered };
}

import { sql } from "kysely";

import type { Delivery } from "@tagalong/contract";

import type { DeliveryRow, UserRow } from "@server/adapters/database";
import { toDelivery } from "@server/features/deliveries";
import { toPerson } from "@server/features/users";

type Ends = `${"pickup" | "dropoff"}${"Lat" | "Lng" | "Area"}`;
type Terms = "itemTitle" | "sizeClass" | "weightKg" | "photoIds" | "distanceKm" | "feeCents";

export type CardRow = Pick<DeliveryRow, "id" | "shipperId" | Ends | Terms> &
  Record<"readyAt" | "deliverBy" | "createdAt" | "updatedAt", number> & {
    shipper: Pick<UserRow, "displayName" | "photoId" | "ratingSum" | "ratingCount" | "completedCount">;
  };

export const epochMs = (column: string) => sql<number>`round(date_part('epoch', ${sql.ref(column)}) * 1000)`;

/** All that a list shows of a row of `deliveries`, as JSON, which the driver reads faster than it does columns. */
export const cardRow = sql<CardRow>`(
  select to_json(card) from (
    select deliveries.id, shipper_id as "shipperId",
      pickup_lat as "pickupLat", pickup_lng as "pickupLng", pickup_area as "pickupArea",
      dropoff_lat as "dropoffLat", dropoff_lng as "dropoffLng", dropoff_area as "dropoffArea",
      item_title as "itemTitle", size_class as "sizeClass", weight_kg as "weightKg", photo_ids as "photoIds",
      distance_km as "distanceKm", fee_cents as "feeCents",
      ${epochMs("readyAt")} as "readyAt", ${epochMs("deliverBy")} as "deliverBy",
      ${epochMs("deliveries.createdAt")} as "createdAt", ${epochMs("updatedAt")} as "updatedAt", shipper
    from (
      select display_name as "displayName", photo_id as "photoId", rating_sum as "ratingSum",
        rating_count as "ratingCount", completed_count as "completedCount"
      from users where users.id = shipper_id) as shipper) as card)`;

export function toCard({ shipper, readyAt, deliverBy, createdAt, updatedAt, ...terms }: CardRow): Delivery {
  // What a visitor may not see is never read from the database.
  const row: Partial<DeliveryRow> = {
    state: "open",
    travelerId: null,
    pickupPhotoId: null,
    dropoffPhotoId: null,
    readyAt: new Date(readyAt),
    deliverBy: new Date(deliverBy),
    createdAt: new Date(createdAt),
    updatedAt: new Date(updatedAt),
    ...terms,
  };
  // An account with an open job cannot be deleted.
  return toDelivery(row as DeliveryRow, "visitor", (id) => toPerson({ id, deletedAt: null, ...shipper }));
}

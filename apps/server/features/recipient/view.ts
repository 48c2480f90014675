import type { DeliveryState, Place, Point } from "@tagalong/contract";

/** All that the Recipient's page is given, and so all that it can show. */
export interface RecipientView {
  state: Exclude<DeliveryState, "draft">;
  travelerName: string | null;
  dropoff: Place;
  position: (Point & { ageMs: number }) | null;
  eta: { arrivesAt: string; minutes: number; isEstimate: boolean; polyline: string | null } | null;
  deliveredAt: string | null;
}

/** What the page's script reads from the card. */
export interface MapData {
  dropoff: Point;
  position: Point | null;
  road: Point[];
  isOver: boolean;
}

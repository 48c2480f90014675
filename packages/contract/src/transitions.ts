import * as z from "zod";

export const deliveryStateSchema = z.enum([
  "draft",
  "open",
  "accepted",
  "picked_up",
  "in_transit",
  "delivered",
  "cancelled",
  "expired",
  "disputed",
]);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export const actorSchema = z.enum(["shipper", "traveler", "visitor", "operator", "system"]);
export type Actor = z.infer<typeof actorSchema>;

interface Transition {
  from: readonly DeliveryState[];
  to: DeliveryState;
  by: readonly Actor[];
}

/** The states in which the Traveler holds the item, and is tracked. */
export const CARRYING_STATES: readonly DeliveryState[] = ["picked_up", "in_transit"];

/** Every move that a Delivery can make. A visitor is a signed-in user who is not a party to it. */
export const transitions = {
  pay: { from: ["draft"], to: "open", by: ["shipper"] },
  accept: { from: ["open"], to: "accepted", by: ["visitor"] },
  cancel: { from: ["open", "accepted"], to: "cancelled", by: ["shipper", "operator"] },
  release: { from: ["accepted"], to: "open", by: ["traveler", "operator"] },
  expire: { from: ["open", "accepted"], to: "expired", by: ["system"] },
  pickup: { from: ["accepted"], to: "picked_up", by: ["traveler"] },
  depart: { from: ["picked_up"], to: "in_transit", by: ["system"] },
  deliver: { from: ["in_transit"], to: "delivered", by: ["traveler"] },
  report: { from: CARRYING_STATES, to: "disputed", by: ["shipper", "traveler", "system"] },
  contest: { from: ["delivered"], to: "disputed", by: ["shipper"] },
  resolveDelivered: { from: ["disputed"], to: "delivered", by: ["operator"] },
  resolveCancelled: { from: ["disputed"], to: "cancelled", by: ["operator"] },
} as const satisfies Record<string, Transition>;
export type Move = keyof typeof transitions;

export function mayMove(move: Move, state: DeliveryState, actor: Actor): boolean {
  const { from, by }: Transition = transitions[move];
  return from.includes(state) && by.includes(actor);
}

export const stateLabels: Record<DeliveryState, string> = {
  draft: "Draft",
  open: "Open",
  accepted: "Accepted",
  picked_up: "Picked up",
  in_transit: "In transit",
  delivered: "Delivered",
  cancelled: "Cancelled",
  expired: "Expired",
  disputed: "Disputed",
};

import * as z from "zod";

import { endpoint } from "./endpoint";
import { idParams, instant } from "./fields";
import { DAY } from "./time";
import { roleSchema } from "./users";
import { entryStatusSchema, ledgerEntrySchema } from "./wallet";

/** How long an earning stays pending, which is also how long the Shipper may contest a delivery. */
export const EARNING_HOLD_MS = DAY;

/** What the local gateway takes in place of a card or a bank account. */
export interface TestMethod {
  token: string;
  label: string;
  /** What it does, for whoever is choosing one. */
  hint: string;
}

export const testCards = [
  { token: "card_ok", label: "Test card 4242", hint: "Always works" },
  { token: "card_declined", label: "Test card 0002", hint: "Is declined" },
  { token: "card_timeout_once", label: "Test card 0101", hint: "Times out once, then works" },
  { token: "card_timeout", label: "Test card 0119", hint: "Always times out" },
  { token: "card_reply_lost", label: "Test card 0127", hint: "Is held, but no answer comes" },
  { token: "card_capture_fails", label: "Test card 0341", hint: "Is held, but cannot be charged" },
] as const satisfies readonly TestMethod[];

export const testBanks = [
  { token: "bank_ok", label: "Test bank 6789", hint: "Payouts arrive" },
  { token: "bank_fails", label: "Test bank 1116", hint: "Payouts fail" },
] as const satisfies readonly TestMethod[];

/** The Shipper's side of a Delivery's money. */
export const cardPaymentSchema = z.object({
  cardLabel: z.string(),
  /** `released`: the hold was let go with no charge. `written_off`: the charge failed and was given up. */
  status: z.enum(["held", "charged", "released", "written_off"]),
  heldAt: instant,
  /** The whole fee once it is captured, else 0. */
  chargedCents: z.number(),
  chargedAt: instant.nullable(),
  refund: z.object({ amountCents: z.number(), status: entryStatusSchema }).nullable(),
  /** What the Delivery costs the Shipper in the end: the fee less any refund. */
  totalCents: z.number(),
});
export type CardPayment = z.infer<typeof cardPaymentSchema>;

const receiptSchema = z.object({
  deliveryId: z.string(),
  itemTitle: z.string(),
  viewerRole: roleSchema,
  feeCents: z.number(),
  /** The Traveler's 80% of the fee: what a completed delivery earns. */
  shareCents: z.number(),
  /** True while a dispute holds the money still. */
  isFrozen: z.boolean(),
  /** For the Shipper, once the card is authorized. */
  payment: cardPaymentSchema.nullable(),
  /** For the Traveler, once there is one that stands. */
  earning: ledgerEntrySchema.nullable(),
  /** The viewer's entries for this Delivery, oldest first. */
  entries: z.array(ledgerEntrySchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const getReceipt = endpoint({
  method: "GET",
  path: "/deliveries/:id/receipt",
  summary: "A party's side of the Delivery's money",
  params: idParams,
  reply: receiptSchema,
});

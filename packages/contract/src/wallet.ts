import * as z from "zod";

import { endpoint } from "./endpoint";
import { instant, pageOf, pageQuery } from "./fields";
import { roleSchema } from "./users";

const MAX_PAYOUT_CENTS = 100_000_000;

const entryTypeSchema = z.enum(["charge", "refund", "earning", "payout"]);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const entryStatusSchema = z.enum(["pending", "available", "paid", "failed"]);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

/** A user's view of the books. `amountCents` is positive, and `type` gives the direction. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  deliveryId: z.string().nullable(),
  itemTitle: z.string().nullable(),
  type: entryTypeSchema,
  amountCents: z.number(),
  status: entryStatusSchema,
  /** When an earning is released. Null for other types, and while a dispute freezes it. */
  availableAt: instant.nullable(),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

const walletSchema = z.object({
  pendingCents: z.number(),
  availableCents: z.number(),
  payoutMethod: z.object({ label: z.string() }).nullable(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const payoutInput = z.object({
  amountCents: z
    .number({ error: "Enter an amount" })
    .int("Enter whole cents")
    .min(1, "Enter an amount above zero")
    .max(MAX_PAYOUT_CENTS, "One payout can be at most $1,000,000"),
});

export const getWallet = endpoint({
  method: "GET",
  path: "/wallet",
  summary: "The Traveler's balances and payout method",
  reply: walletSchema,
});

export const listWalletEntries = endpoint({
  method: "GET",
  path: "/wallet/entries",
  summary: "Entries, newest first. A Shipper's are charges and refunds; a Traveler's are earnings and payouts.",
  query: pageQuery.extend({ role: roleSchema.optional(), type: entryTypeSchema.optional() }),
  reply: pageOf(ledgerEntrySchema),
});

export const setPayoutMethod = endpoint({
  method: "PUT",
  path: "/me/payout-method",
  summary: "Choose where payouts go",
  body: z.object({ token: z.string().regex(/^\w{1,100}$/, "Choose a bank account") }),
  reply: walletSchema,
  repeatable: true,
});

export const requestPayout = endpoint({
  method: "POST",
  path: "/wallet/payouts",
  summary:
    "Pay out from the available balance. The entry is paid, failed, or pending while the gateway has not answered. " +
    "409 `balance_too_low`; 403 `payout_method_needed`.",
  body: payoutInput,
  reply: ledgerEntrySchema,
});

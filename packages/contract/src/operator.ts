import * as z from "zod";

import { deliveryDetailSchema } from "./deliveries";
import { endpoint } from "./endpoint";
import { MAX_FEE_CENTS } from "./fees";
import { idParams, instant, pageOf, pageQuery, text } from "./fields";
import { cardPaymentSchema } from "./payments";
import { pingSchema } from "./tracking";
import { actorSchema } from "./transitions";
import { personSchema } from "./users";
import { ledgerEntrySchema } from "./wallet";

const caseSummary = z.object({
  deliveryId: z.string(),
  itemTitle: z.string(),
  feeCents: z.number(),
  shipper: personSchema,
  traveler: personSchema.nullable(),
  /** The viewer is a party to it, so another operator must decide. */
  isOwnCase: z.boolean(),
});

const disputeSummarySchema = caseSummary.extend({
  reason: z.string(),
  openedBy: actorSchema,
  openedAt: instant,
  resolvedAt: instant.nullable(),
});
export type DisputeSummary = z.infer<typeof disputeSummarySchema>;

const disputeCaseSchema = disputeSummarySchema.extend({
  /** With its timeline, photos and `dispute.resolution`. */
  delivery: deliveryDetailSchema,
  /** Oldest first; a long one is thinned evenly. */
  trail: z.array(pingSchema),
  payment: cardPaymentSchema.nullable(),
  /** Both parties' entries, oldest first. */
  entries: z.array(ledgerEntrySchema),
  decision: z.object({ refundCents: z.number(), travelerPayCents: z.number() }).nullable(),
});
export type DisputeCase = z.infer<typeof disputeCaseSchema>;

const stuckPaymentSchema = caseSummary.extend({
  /** The call that the gateway refused for 24 hours. */
  operation: z.enum(["capture", "refund"]),
  amountCents: z.number(),
  failure: z.string(),
  failingSince: instant,
  /** Only a charge can be given up, and not while its Delivery is disputed. */
  canWriteOff: z.boolean(),
});
export type StuckPayment = z.infer<typeof stuckPaymentSchema>;

const auditReportSchema = z.object({
  ok: z.boolean(),
  counts: z.object({ postings: z.number(), deliveries: z.number(), gatewayRecords: z.number() }),
  /** Each check names its first few problems, and counts them all. */
  checks: z.array(z.object({ name: z.string(), problemCount: z.number(), problems: z.array(z.string()) })),
});
export type AuditReport = z.infer<typeof auditReportSchema>;

const operatorActionSchema = z.object({
  id: z.string(),
  operator: personSchema,
  /** Such as "Resolved a dispute". */
  action: z.string(),
  /** The Delivery, user, review or report acted on. */
  targetId: z.string().nullable(),
  detail: z.string(),
  createdAt: instant,
});
export type OperatorAction = z.infer<typeof operatorActionSchema>;

const amountUpTo = (feeCents: number): z.ZodNumber =>
  z
    .number({ error: "Enter an amount" })
    .int("Enter whole cents")
    .min(0, "The amount cannot be negative")
    .max(feeCents, "The amount can be at most the fee");

export const resolutionInputFor = (feeCents: number) =>
  z.object({
    outcome: z.enum(["delivered", "cancelled"], { error: "Choose how it ends" }),
    refundCents: amountUpTo(feeCents),
    travelerPayCents: amountUpTo(feeCents),
    reason: text("Reason", 1, 1000),
  });
export type Resolution = z.infer<ReturnType<typeof resolutionInputFor>>;

export const writeOffInput = z.object({ reason: text("Reason", 1, 1000) });

export const listDisputes = endpoint({
  method: "GET",
  path: "/operator/disputes",
  access: "operator",
  summary: "Waiting disputes, oldest first; or resolved ones, newest first",
  query: pageQuery.extend({ status: z.enum(["waiting", "resolved"]).default("waiting") }),
  reply: pageOf(disputeSummarySchema),
});

export const getDisputeCase = endpoint({
  method: "GET",
  path: "/operator/disputes/:id",
  access: "operator",
  summary: "A disputed Delivery with its timeline, photos, trail and money. 403 `own_case` for a party to it.",
  params: idParams,
  reply: disputeCaseSchema,
});

export const resolveDisputeCase = endpoint({
  method: "POST",
  path: "/operator/disputes/:id/resolve",
  access: "operator",
  summary: "End a dispute. 403 `own_case`; 409 if it has already ended.",
  params: idParams,
  body: resolutionInputFor(MAX_FEE_CENTS),
  reply: disputeCaseSchema,
});

export const listStuckPayments = endpoint({
  method: "GET",
  path: "/operator/payments",
  access: "operator",
  summary: "Payments that are no longer retried by themselves, oldest first",
  query: pageQuery,
  reply: pageOf(stuckPaymentSchema),
});

export const retryStuckPayment = endpoint({
  method: "POST",
  path: "/operator/payments/:id/retry",
  access: "operator",
  summary: "Try a Delivery's stuck payment once more. 403 `own_case`; 409 `not_stuck`.",
  params: idParams,
  reply: z.object({ outcome: z.enum(["succeeded", "declined", "unknown"]) }),
});

export const writeOffStuckPayment = endpoint({
  method: "POST",
  path: "/operator/payments/:id/write-off",
  access: "operator",
  summary: "Give up a Delivery's charge; the platform bears the loss. 403 `own_case`; 409 `not_stuck`.",
  params: idParams,
  body: writeOffInput,
});

/** Answers `text/csv`, so it is not an `endpoint`. */
export const JOURNAL_CSV_PATH = "/operator/journal.csv";

export const auditBooks = endpoint({
  method: "POST",
  path: "/operator/audit",
  access: "operator",
  summary: "Check the books against themselves, the Deliveries and the gateway",
  reply: auditReportSchema,
  repeatable: true,
});

export const listOperatorActions = endpoint({
  method: "GET",
  path: "/operator/actions",
  access: "operator",
  summary: "What operators have done, newest first",
  query: pageQuery,
  reply: pageOf(operatorActionSchema),
});

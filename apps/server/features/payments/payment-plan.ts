import { DAY, HOUR, MINUTE, after } from "@tagalong/contract";

import type { PaymentRow } from "@server/adapters/database";

/** Card holds lapse within a week. */
const CAPTURE_BEFORE_LAPSE_MS = 5 * DAY;
const RETRY_FOR_MS = DAY;
const FIRST_RETRY_MS = 5 * MINUTE;

export const noFailure = { failure: null, failingSince: null, retryAt: null, stuck: false } as const;

export const keyOf = ({ id, intentNumber }: PaymentRow): string => `${id}-${intentNumber}`;

const captureDeadline = (payment: PaymentRow): Date => after(payment.createdAt, CAPTURE_BEFORE_LAPSE_MS);

/** The call that brings the gateway closer to what the books have decided. */
function nextCall(payment: PaymentRow, now: Date): PaymentRow["intent"] {
  const refundCents = payment.frozen ? null : payment.refundCents;
  if (payment.state === "captured") return refundCents && !payment.refunded ? "refund" : null;
  if (payment.state !== "held") return null;
  if (!payment.inUse || payment.writtenOff || refundCents === payment.feeCents) return "void";
  return refundCents !== null || now >= captureDeadline(payment) ? "capture" : null;
}

/** Opens the next intent whatever went wrong before. One that is still open comes first. */
export function withNextIntent(payment: PaymentRow, now: Date): PaymentRow {
  if (payment.intent) return payment;
  const intent = nextCall(payment, now);
  if (intent) return { ...payment, intent, intentNumber: payment.intentNumber + 1, dueAt: now };
  return {
    ...payment,
    ...(payment.frozen && noFailure),
    dueAt: payment.state === "held" ? captureDeadline(payment) : null,
  };
}

/** Every change to a payment passes through here, so it always has an open intent, a due time, or nothing left to do. */
export function planned(payment: PaymentRow, now: Date): PaymentRow {
  if (payment.intent) return payment;
  if (payment.stuck) return { ...payment, dueAt: null };
  if (payment.retryAt && payment.retryAt > now) return { ...payment, dueAt: payment.retryAt };
  return withNextIntent(payment, now);
}

/** The waits double for a day, and then an operator takes over. A void needs none: at worst, the hold lapses. */
export function afterDecline(payment: PaymentRow, failure: string, now: Date): PaymentRow {
  const failingSince = payment.failingSince ?? now;
  const failed = { ...payment, intent: null, failure, failingSince };
  if (payment.intent === "void") return { ...failed, retryAt: after(now, HOUR) };
  const failingMs = now.getTime() - failingSince.getTime();
  const waitMs = Math.min(Math.max(FIRST_RETRY_MS, failingMs), RETRY_FOR_MS - failingMs);
  return waitMs > 0 ? { ...failed, retryAt: after(now, waitMs) } : { ...failed, retryAt: null, stuck: true };
}

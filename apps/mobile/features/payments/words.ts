import type { EntryStatus, EntryType, LedgerEntry } from "@tagalong/contract";

import { formatDateTime } from "@/lib/dayjs";

export const ENTRY_NAMES: Record<EntryType, string> = {
  charge: "Payment",
  refund: "Refund",
  earning: "Earning",
  payout: "Payout",
};

const STATUS_NAMES: Record<EntryStatus, string> = {
  pending: "Pending",
  available: "Available",
  paid: "Paid",
  failed: "Failed",
};
const STATUS_TONES = { pending: "warning", available: "success", paid: "success", failed: "error" } as const;

export function entryTag({ type, status }: LedgerEntry) {
  const special: Record<string, string> = { "charge pending": "On hold", "refund paid": "Refunded" };
  return { label: special[`${type} ${status}`] ?? STATUS_NAMES[status], tone: STATUS_TONES[status] };
}

/** What the status alone would leave someone wondering about. */
export function entryNote({ type, status, availableAt }: LedgerEntry): string | undefined {
  const notes: Record<string, string> = {
    "earning pending": availableAt
      ? `Available from: ${formatDateTime(availableAt)}`
      : "Held until support has decided on the reported problem.",
    "earning failed": "Reversed by support’s decision.",
    "payout pending": "Waiting for the bank to answer.",
    "payout failed": "The bank refused it. The money went back to your balance.",
    "charge failed": "Your card was not charged.",
  };
  return notes[`${type} ${status}`];
}

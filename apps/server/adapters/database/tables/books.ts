import type { Generated, GeneratedAlways, Selectable } from "kysely";

import type { EntryStatus, EntryType, Role } from "@tagalong/contract";

export type Account =
  | "cardHolds"
  | "cash"
  | "escrow"
  | "refundsDue"
  | "earningsPending"
  | "earningsAvailable"
  | "payoutsDue"
  | "revenue"
  | "losses";

export type PostingKind =
  | "hold"
  | "capture"
  | "void"
  | "refund"
  | "write_off"
  | "settlement"
  | "settlement_reversal"
  | "earning"
  | "earning_reversal"
  | "release"
  | "payout"
  | "payout_paid"
  | "payout_failed"
  | "forfeit";

/** One attempt to hold a Delivery's fee on a card, and all that follows from it. */
export interface PaymentRow {
  id: string;
  deliveryId: string;
  shipperId: string;
  feeCents: number;
  /** Kept only until the authorization is answered. */
  cardToken: string | null;
  cardLabel: string | null;
  gatewayPaymentId: string | null;
  /** What the gateway last confirmed. */
  state: "authorizing" | "refused" | "held" | "captured" | "released";
  /** This hold opened the Delivery. Any other is voided, and never reaches the books. */
  inUse: boolean;
  frozen: boolean;
  /** What goes back to the Shipper. Null until the Delivery ends. */
  refundCents: number | null;
  refunded: boolean;
  writtenOff: boolean;
  /** The call that is to be made, or whose outcome is not yet known. */
  intent: "authorize" | "capture" | "void" | "refund" | null;
  /** Counts the intents, and so gives each its own idempotency key. */
  intentNumber: number;
  failure: string | null;
  failingSince: Date | null;
  retryAt: Date | null;
  /** Waits for an operator. */
  stuck: boolean;
  dueAt: Date | null;
  capturedAt: Date | null;
  createdAt: Date;
}

export interface BookTables {
  payments: PaymentRow;
  /** The database keeps the balances in step with the postings. */
  wallets: {
    userId: string;
    pendingCents: GeneratedAlways<number>;
    availableCents: GeneratedAlways<number>;
    payoutMethodId: string | null;
    payoutMethodLabel: string | null;
  };
  ledgerEntries: {
    id: string;
    position: Generated<number>;
    userId: string;
    deliveryId: string | null;
    type: EntryType;
    role: GeneratedAlways<Role>;
    amountCents: number;
    status: EntryStatus;
    availableAt: Date | null;
    frozen: Generated<boolean>;
    createdAt: Date;
  };
  /** A payout's intent. The id is its entry's and its idempotency key. Method and time go once it is answered. */
  payouts: {
    id: string;
    userId: string;
    amountCents: number;
    payoutMethodId: string | null;
    dueAt: Date | null;
    createdAt: Date;
  };
  postings: Record<Account, Generated<number>> & {
    id: Generated<number>;
    postedAt: Date;
    kind: PostingKind;
    /** 1 for what replaces a reversed posting. */
    round: Generated<number>;
    userId: string;
    deliveryId: string | null;
    payoutId: string | null;
  };
  operatorActions: {
    id: string;
    position: Generated<number>;
    operatorId: string;
    action: string;
    targetId: string | null;
    detail: string;
    createdAt: Date;
  };
}

export type EntryRow = Selectable<BookTables["ledgerEntries"]>;
export type PayoutRow = BookTables["payouts"];

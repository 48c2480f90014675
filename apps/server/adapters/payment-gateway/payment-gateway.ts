export type DeclineReason =
  | "declined"
  | "unknown_method"
  | "unknown_payment"
  | "invalid_amount"
  | "already_captured"
  | "not_captured"
  | "voided"
  | "lapsed";

export type GatewayReply =
  { status: "succeeded"; paymentId: string; methodLabel: string } | { status: "declined"; reason: DeclineReason };

/** The same key with the same terms does nothing more, and gives the first reply again. */
interface Keyed {
  key: string;
}

/**
 * A card processor. A reply is final. A call that rejects, as on a timeout, may or may not have taken effect; one that
 * reuses a key with other terms rejects and does nothing. Every call must give up within 20 seconds.
 */
export interface PaymentGateway {
  authorize(request: Keyed & { deliveryId: string; amountCents: number; paymentMethod: string }): Promise<GatewayReply>;
  /** Takes the whole hold. */
  capture(request: Keyed & { paymentId: string }): Promise<GatewayReply>;
  void(request: Keyed & { paymentId: string }): Promise<GatewayReply>;
  refund(request: Keyed & { paymentId: string; amountCents: number }): Promise<GatewayReply>;
  /** Null if the token names no account. */
  setPayoutMethod(request: { userId: string; token: string }): Promise<{ id: string; label: string } | null>;
  requestPayout(request: Keyed & { payoutMethodId: string; amountCents: number }): Promise<GatewayReply>;
  /** The reply that a key got, or null if no such request has arrived. */
  lookUp(key: string): Promise<GatewayReply | null>;
}

export class GatewayTimeout extends Error {
  constructor() {
    super("The payment gateway did not answer");
  }
}

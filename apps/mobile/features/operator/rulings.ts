import * as z from "zod";

import { type Resolution, resolutionInputFor, travelerShareCents, typedCents } from "@tagalong/contract";

export type Amounts = Pick<Resolution, "refundCents" | "travelerPayCents">;

export const amountsAsTyped = (feeCents: number) => {
  const { refundCents, travelerPayCents } = resolutionInputFor(feeCents).shape;
  return z.object({ refundCents: typedCents.pipe(refundCents), travelerPayCents: typedCents.pipe(travelerPayCents) });
};

export function presetsFor(feeCents: number): (Omit<Resolution, "reason"> & { label: string })[] {
  const share = travelerShareCents(feeCents);
  const half = Math.ceil(feeCents / 2);
  return [
    { label: "Pay as agreed", outcome: "delivered", refundCents: 0, travelerPayCents: share },
    { label: "Refund in full", outcome: "cancelled", refundCents: feeCents, travelerPayCents: 0 },
    {
      label: "Half each",
      outcome: "delivered",
      refundCents: half,
      travelerPayCents: travelerShareCents(feeCents - half),
    },
    { label: "Refund and pay", outcome: "cancelled", refundCents: feeCents, travelerPayCents: share },
  ];
}

/** What is left of the fee for the platform, or what it has to add. */
export function platformLine(feeCents: number, { refundCents, travelerPayCents }: Amounts) {
  const cents = feeCents - refundCents - travelerPayCents;
  return { label: cents < 0 ? "Tagalong bears" : "Tagalong keeps", cents: Math.abs(cents) };
}

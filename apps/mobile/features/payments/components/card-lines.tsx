import { Divider } from "react-native-paper";

import type { CardPayment } from "@tagalong/contract";

import { AmountRow, IconLine } from "@/components/ui";
import { formatDateTime } from "@/lib/dayjs";

function cardStory({ cardLabel, status, heldAt, chargedAt }: CardPayment): string {
  return {
    held: `Held on ${cardLabel} · ${formatDateTime(heldAt)}`,
    charged: `Charged to ${cardLabel} · ${formatDateTime(chargedAt ?? heldAt)}`,
    released: `The hold on ${cardLabel} was released. Nothing was charged.`,
    written_off: `${cardLabel} could not be charged. Nothing is owed.`,
  }[status];
}

/** The Shipper's side of a Delivery's money. */
export function CardLines({ feeCents, payment }: { feeCents: number; payment: CardPayment }) {
  const { refund, status, totalCents } = payment;
  return (
    <>
      <AmountRow label="Delivery fee" cents={feeCents} />
      {refund && (
        <AmountRow label={refund.status === "pending" ? "Refund, on its way" : "Refund"} cents={-refund.amountCents} />
      )}
      <Divider />
      <AmountRow strong label={status === "held" ? "On hold" : "Total paid"} cents={totalCents} />
      <IconLine icon="credit-card-outline">{cardStory(payment)}</IconLine>
    </>
  );
}

import { Divider, Text } from "react-native-paper";

import type { DisputeCase } from "@tagalong/contract";

import { AmountRow, Card } from "@/components/ui";
import { CardLines, entryTag } from "@/features/payments";

import { platformLine } from "../rulings";

export function CaseMoney({ dispute: { feeCents, payment, entries, decision } }: { dispute: DisputeCase }) {
  const earnings = entries.filter(({ type }) => type === "earning");
  return (
    <Card>
      <Text variant="titleMedium" role="heading">
        Money
      </Text>
      {payment && <CardLines feeCents={feeCents} payment={payment} />}
      {(earnings.length > 0 || decision) && <Divider />}
      {earnings.map((entry) => (
        <AmountRow key={entry.id} label={`Traveler’s earning · ${entryTag(entry).label}`} cents={entry.amountCents} />
      ))}
      {decision && <AmountRow {...platformLine(feeCents, decision)} />}
    </Card>
  );
}

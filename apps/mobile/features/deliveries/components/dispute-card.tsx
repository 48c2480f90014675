import { Divider, Text } from "react-native-paper";

import type { DeliveryDetail } from "@tagalong/contract";

import { Card, QuietText } from "@/components/ui";
import { formatDateTime } from "@/lib/dayjs";

export function DisputeCard({ delivery: { dispute, viewerRole } }: { delivery: DeliveryDetail }) {
  if (!dispute) return null;
  const { openedBy, openedAt, reason, resolution } = dispute;
  const others: Record<string, string> = { shipper: "The Shipper", traveler: "The Traveler" };
  const reporter = openedBy === viewerRole ? "You" : (others[openedBy] ?? "Tagalong");
  return (
    <Card>
      <Text variant="titleSmall">{reporter} reported a problem</Text>
      <Text variant="bodyMedium">{reason}</Text>
      <QuietText variant="bodySmall">{formatDateTime(openedAt)}</QuietText>
      {resolution && (
        <>
          <Divider />
          <Text variant="titleSmall">Support’s decision</Text>
          <Text variant="bodyMedium">{resolution}</Text>
        </>
      )}
    </Card>
  );
}

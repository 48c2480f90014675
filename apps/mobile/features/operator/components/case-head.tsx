import { Text } from "react-native-paper";

import { type DisputeSummary, formatCents } from "@tagalong/contract";

import { QuietText, Split, Tag } from "@/components/ui";
import { useAppTheme } from "@/lib/theme";

interface CaseHeadProps {
  of: Pick<DisputeSummary, "itemTitle" | "shipper" | "traveler" | "isOwnCase">;
  cents: number;
}

export function CaseHead({ of: { itemTitle, shipper, traveler, isOwnCase }, cents }: CaseHeadProps) {
  const { colors } = useAppTheme();
  return (
    <>
      <Split>
        <Text variant="titleMedium" numberOfLines={2} style={{ flex: 1 }}>
          {itemTitle}
        </Text>
        <Text variant="titleMedium" style={{ color: colors.primary }}>
          {formatCents(cents)}
        </Text>
      </Split>
      <QuietText>
        From {shipper.displayName}
        {traveler && `, carried by ${traveler.displayName}`}
      </QuietText>
      {isOwnCase && <Tag tone="warning" label="Your own case: another operator decides" />}
    </>
  );
}

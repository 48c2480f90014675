import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Card, QuietText } from "@/components/ui";
import { space, useAppTheme } from "@/lib/theme";

export function HandoverCode({ code }: { code: string }) {
  const { colors } = useAppTheme();
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="titleMedium">Handover code</Text>
        <Text
          variant="headlineMedium"
          selectable
          accessibilityLabel={[...code].join(" ")}
          style={[styles.code, { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer }]}
        >
          {code}
        </Text>
      </View>
      <QuietText>Text it to the Recipient only. They tell it to the Traveler once they have the item.</QuietText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.gap,
  },
  code: {
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
    letterSpacing: 8,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: space.xs,
    borderRadius: 8,
    overflow: "hidden",
  },
});

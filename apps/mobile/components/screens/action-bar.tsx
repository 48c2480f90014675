import { Children, type ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { column, space, useAppTheme } from "@/lib/theme";

/** A screen's `footer`: its pills share the width, and stack when the text is large. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const slot = [styles.slot, useWindowDimensions().fontScale > 1.3 && styles.stacked];
  const pills = Children.map(children, (pill) => pill && <View style={slot}>{pill}</View>);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.row}>{pills}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    ...column,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
  },
  slot: { flexGrow: 1, flexBasis: "40%", minWidth: "auto", maxWidth: "100%" },
  stacked: { flexBasis: "100%" },
});

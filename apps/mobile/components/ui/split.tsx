import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/lib/theme";

/** Two things at either end of a line, which wrap when they do not fit. */
export const Split = ({ children }: { children: ReactNode }) => <View style={styles.split}>{children}</View>;

const styles = StyleSheet.create({
  split: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.gap,
  },
});

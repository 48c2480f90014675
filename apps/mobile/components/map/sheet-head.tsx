import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { QuietText } from "@/components/ui";
import { column, space } from "@/lib/theme";

/** What a list of results holds, with its controls at the right. */
export function SheetHead({ title, detail, children }: { title: string; detail?: string; children?: ReactNode }) {
  return (
    <View style={styles.head}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="titleMedium" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <QuietText variant="bodySmall" maxFontSizeMultiplier={1.5}>
            {detail}
          </QuietText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    ...column,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingBottom: space.xs,
  },
  words: { flex: 1 },
  title: { fontWeight: "700" },
});

import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { QuietText } from "@/components/ui";
import { column, space, useAppTheme } from "@/lib/theme";

import { STEPS } from "../request-rules";

export function StepProgress({ step }: { step: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.progress}>
      <View style={styles.bars}>
        {STEPS.map(({ title }, position) => (
          <View
            key={title}
            style={[styles.bar, { backgroundColor: position <= step ? colors.primary : colors.surfaceVariant }]}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {STEPS[step]?.title}
        </Text>
        <QuietText maxFontSizeMultiplier={1.4}>
          Step {step + 1} of {STEPS.length}
        </QuietText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { ...column, gap: space.md, paddingHorizontal: space.page, paddingTop: space.md, paddingBottom: space.xs },
  bars: { flexDirection: "row", gap: space.xs },
  bar: { flex: 1, height: 4, borderRadius: 2 },
  words: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  title: { fontWeight: "600" },
});

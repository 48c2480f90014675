import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { MIN_TARGET, column, space, useAppTheme } from "@/lib/theme";

import { CountBadge } from "./count-badge";

interface TopTabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TopTabs<Value extends string>({ tabs, value, onChange }: TopTabsProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.rule, { borderColor: colors.outlineVariant }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <TouchableRipple
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <View style={[styles.content, { borderColor: isSelected ? colors.primary : "transparent" }]}>
                <Text
                  variant="titleSmall"
                  maxFontSizeMultiplier={1.5}
                  style={{ color: isSelected ? colors.primary : colors.onSurfaceVariant }}
                >
                  {tab.label}
                </Text>
                <CountBadge count={tab.count ?? 0} />
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: StyleSheet.hairlineWidth },
  tabs: { ...column, flexDirection: "row", flexWrap: "wrap" },
  tab: { flexGrow: 1, minWidth: MIN_TARGET },
  content: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderBottomWidth: 3,
    paddingTop: 3,
    paddingHorizontal: space.gap,
  },
});

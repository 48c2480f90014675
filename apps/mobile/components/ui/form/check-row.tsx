import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { MIN_TARGET, RADIUS, space, useAppTheme } from "@/lib/theme";

interface CheckRowProps {
  label: string;
  /** For screen readers, when the label alone would not tell one row from another. */
  spokenLabel?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, spokenLabel = label, checked, onChange }: CheckRowProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-label={spokenLabel}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={styles.row}>
        <Icon
          source={checked ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={checked ? colors.primary : colors.onSurfaceVariant}
        />
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS, flexShrink: 1 },
  row: { minHeight: MIN_TARGET, flexDirection: "row", alignItems: "center", gap: space.gap, paddingRight: space.md },
  label: { flexShrink: 1 },
});

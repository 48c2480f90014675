import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { RADIUS, space, useAppTheme } from "@/lib/theme";

export function MenuRow({ icon, label, onPress }: { icon: string; label: string; onPress: () => void }) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple borderless role="button" aria-label={label} onPress={onPress} style={styles.ripple}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={colors.primary} />
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  ripple: { borderRadius: RADIUS },
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: space.page, paddingHorizontal: space.gap },
  label: { flex: 1 },
});

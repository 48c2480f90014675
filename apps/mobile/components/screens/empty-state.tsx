import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { Pill } from "@/components/ui/pill";
import { space, useAppTheme } from "@/lib/theme";

interface EmptyStateProps {
  icon: string;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Without the picture, to fit a sheet. */
  compact?: boolean;
}

export function EmptyState({ icon, title, message, action, compact }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.state, compact && styles.compact]}>
      {!compact && (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Icon source={icon} size={40} color={colors.onPrimaryContainer} />
        </View>
      )}
      <Text variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {message}
        </Text>
      ) : null}
      {action && <Pill {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl, gap: space.gap },
  compact: { padding: space.page },
  disc: { width: 80, height: 80, borderRadius: 40, alignItems: "center", justifyContent: "center", marginBottom: 8 },
  text: { textAlign: "center", maxWidth: 340 },
  action: { marginTop: space.page },
});

import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIndicator, Icon, Text, TouchableRipple } from "react-native-paper";

import { space, useAppTheme } from "@/lib/theme";

import { CountBadge } from "./count-badge";

interface PillProps {
  label: string;
  onPress: () => unknown;
  mode?: "filled" | "outlined" | "tonal" | "text";
  icon?: string;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  /** The Traveler's next step. */
  large?: boolean;
  /** Unread messages, in a red badge. */
  count?: number;
  style?: StyleProp<ViewStyle>;
}

/** The app's button. Unlike Paper's, it is large enough for a thumb and wraps large text. */
export function Pill({
  label,
  onPress,
  mode = "filled",
  icon,
  busy,
  disabled,
  destructive,
  large,
  count = 0,
  style,
}: PillProps) {
  const { colors } = useAppTheme();
  const accent = destructive ? colors.error : colors.primary;
  const [backgroundColor, color] = {
    filled: [accent, destructive ? colors.onError : colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    outlined: ["transparent", accent],
    text: ["transparent", accent],
  }[mode];
  const borderColor = mode === "outlined" ? colors.outline : "transparent";

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor, borderColor }, disabled && styles.disabled, style]}
    >
      <View style={[styles.content, large && styles.large, mode === "text" && styles.tight]}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={color} />
        ) : (
          icon && <Icon source={icon} size={20} color={color} />
        )}
        <Text variant={large ? "titleMedium" : "labelLarge"} style={[styles.label, { color }]}>
          {label}
        </Text>
        <CountBadge count={count} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 28, borderWidth: 1 },
  disabled: { opacity: 0.45 },
  content: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.gap,
    paddingHorizontal: space.page,
    paddingVertical: space.xs,
  },
  large: { minHeight: 54 },
  tight: { paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: "center", fontWeight: "600" },
});

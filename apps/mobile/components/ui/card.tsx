import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { RADIUS, space, useAppTheme } from "@/lib/theme";

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, so put no other button in it. */
  onPress?: () => void;
  /** Below the tappable part: the place for buttons. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, footer, style }: CardProps) {
  const { colors } = useAppTheme();
  const body = <View style={styles.body}>{children}</View>;
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]}>
      {onPress ? (
        <TouchableRipple borderless role="button" onPress={onPress} style={styles.ripple}>
          {body}
        </TouchableRipple>
      ) : (
        body
      )}
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, boxShadow: "0 1px 2px rgba(10, 20, 50, 0.18)" },
  ripple: { borderRadius: RADIUS },
  body: { padding: space.page, gap: space.gap },
  footer: { paddingTop: 0 },
});

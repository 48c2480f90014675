import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CountBadge } from "@/components/ui/count-badge";
import { useIsOnline } from "@/lib/network";
import { HEADER_HEIGHT, column, space, useAppTheme } from "@/lib/theme";

interface HeaderButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  count?: number;
}

/** For a screen's `headerRight` option. */
export function HeaderButton({ icon, label, onPress, count = 0 }: HeaderButtonProps) {
  const { colors } = useAppTheme();
  return (
    <View>
      <IconButton
        icon={icon}
        accessibilityLabel={count > 0 ? `${label}, ${count}` : label}
        iconColor={colors.onHeader}
        onPress={onPress}
        style={styles.button}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

export function Header({ title, onBack, right }: { title?: string; onBack?: () => void; right?: ReactNode }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        <View style={styles.side}>{onBack && <HeaderButton icon="chevron-left" label="Back" onPress={onBack} />}</View>
        <View style={styles.middle}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.title, { color: colors.onHeader }]}
          >
            {title}
          </Text>
          {!isOnline && (
            <Text variant="labelSmall" role="status" maxFontSizeMultiplier={1.2} style={{ color: colors.onHeader }}>
              No connection
            </Text>
          )}
        </View>
        <View style={[styles.side, styles.end]}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, height: HEADER_HEIGHT, flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 48, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  middle: { flexShrink: 1, alignItems: "center" },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "600", maxWidth: "100%" },
  button: { margin: 0, width: 48, height: 48, borderRadius: 24 },
  badge: { position: "absolute", top: 4, right: 2 },
});

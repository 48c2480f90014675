import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { Pill } from "@/components/ui";
import { useAppTheme } from "@/lib/theme";

import type { MapCanvasProps } from "./types";

interface Props extends Pick<MapCanvasProps, "insets"> {
  reason: string;
  onRetry?: () => void;
}

export function MapUnavailable({ reason, insets, onRetry }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.cover, { top: insets?.top ?? 0, bottom: insets?.bottom ?? 0 }]}>
      <Icon source="map-outline" size={32} color={colors.onSurfaceVariant} />
      <Text variant="bodyMedium" style={[styles.reason, { color: colors.onSurfaceVariant }]}>
        {reason} Searches and lists still work.
      </Text>
      {onRetry && <Pill mode="text" label="Load the map again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    left: 0,
    right: 0,
    padding: 16,
    gap: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  reason: { textAlign: "center", maxWidth: 320 },
});

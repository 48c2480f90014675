import { StyleSheet, View, type ViewProps } from "react-native";

import { useMapPaint } from "./use-map-paint";

/** Fills its parent, unless its style gives a height. */
export function MapFrame({ style, ...props }: ViewProps) {
  const { ground } = useMapPaint();
  const fills = StyleSheet.flatten(style)?.height === undefined;
  return <View {...props} style={[styles.frame, fills && styles.fill, { backgroundColor: ground }, style]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  fill: { flex: 1 },
});

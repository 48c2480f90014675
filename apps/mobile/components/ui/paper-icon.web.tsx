import { StyleSheet, Text } from "react-native";

/** Drawn by the style sheet and the few kilobytes of the icon font that the build makes (scripts/icon-font.ts). */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return (
    <Text
      aria-hidden
      {...{ dataSet: { icon: name } }}
      style={[styles.glyph, { color, width: size, height: size, fontSize: size, lineHeight: size }]}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "icons", userSelect: "none", pointerEvents: "none" },
});

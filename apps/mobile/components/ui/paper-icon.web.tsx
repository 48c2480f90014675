import { StyleSheet, Text } from "react-native";

import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

/** Drawn from the few kilobytes of the icon font that the build keeps (scripts/icon-font.ts), not from all 500. */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return (
    <Text aria-hidden style={[styles.glyph, { color, width: size, height: size, fontSize: size, lineHeight: size }]}>
      {String.fromCodePoint(glyphs[name as keyof typeof glyphs] ?? glyphs.help)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "icons", userSelect: "none", pointerEvents: "none" },
});

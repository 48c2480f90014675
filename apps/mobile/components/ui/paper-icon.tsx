import type { ComponentProps } from "react";
import { View } from "react-native";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

type Name = ComponentProps<typeof MaterialCommunityIcons>["name"];

/** Hidden from screen readers, which would read the glyph; the square holds its place while the font loads. */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      <MaterialCommunityIcons name={name as Name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

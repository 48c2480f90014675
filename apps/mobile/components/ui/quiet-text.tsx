import type { ComponentProps } from "react";
import { Text } from "react-native-paper";

import { useAppTheme } from "@/lib/theme";

export function QuietText({ style, ...props }: ComponentProps<typeof Text>) {
  const { colors } = useAppTheme();
  return <Text variant="bodyMedium" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />;
}

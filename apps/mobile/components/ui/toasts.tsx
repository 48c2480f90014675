import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { HEADER_HEIGHT, RADIUS, space, useAppTheme } from "@/lib/theme";

function Bubble({ text, isError }: { text?: string; isError?: boolean }) {
  const { colors } = useAppTheme();
  return (
    <View role="alert" style={[styles.bubble, { backgroundColor: isError ? colors.error : colors.inverseSurface }]}>
      <Text variant="bodyLarge" style={{ color: isError ? colors.onError : colors.inverseOnSurface }}>
        {text}
      </Text>
    </View>
  );
}

function NoticeBubble({ text1, text2, onPress }: ToastConfigParams<unknown>) {
  const { colors } = useAppTheme();
  const words = { color: colors.inverseOnSurface };
  return (
    <TouchableRipple
      borderless
      role="link"
      onPress={onPress}
      style={[styles.bubble, styles.notice, { backgroundColor: colors.inverseSurface }]}
    >
      <View aria-live="polite">
        <Text variant="titleSmall" numberOfLines={1} style={words}>
          {text1}
        </Text>
        <Text variant="bodyMedium" numberOfLines={2} style={words}>
          {text2}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const config: ToastConfig = {
  success: () => null,
  notice: (notice) => notice.isVisible && <NoticeBubble {...notice} />,
  info: ({ text1, isVisible }) => isVisible && <Bubble text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Bubble text={text1} isError />,
};

export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + HEADER_HEIGHT + space.gap} visibilityTime={4500} />;
}

const styles = StyleSheet.create({
  notice: { width: "92%" },
  bubble: {
    maxWidth: 480,
    marginHorizontal: space.page,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
    borderRadius: RADIUS,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.25)",
  },
});

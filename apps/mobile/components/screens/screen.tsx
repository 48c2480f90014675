import type { ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { HEADER_HEIGHT, column, space, useAppTheme } from "@/lib/theme";

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content, as a search band or top tabs are. */
  top?: ReactNode;
  /** Fixed below the content and above the keyboard: usually an `<ActionBar>`. */
  footer?: ReactNode;
}

/** A page whose content scrolls by itself (a list) or not at all (a map). */
export function Screen({ children, top, footer }: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + HEADER_HEIGHT}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {top}
      <View style={styles.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** A page that scrolls, padded, with a gap between its children. */
export function ScrollScreen({ children, onRefresh, ...frame }: ScreenProps & { onRefresh?: () => Promise<unknown> }) {
  const insets = useSafeAreaInsets();
  const refresh = usePullToRefresh(onRefresh);
  return (
    <Screen {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refresh} />}
        contentContainerStyle={[styles.content, { paddingBottom: space.page + (frame.footer ? 0 : insets.bottom) }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, padding: space.page, gap: space.page },
});

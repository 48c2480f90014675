import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { IconButton } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/lib/theme";

/** The black full screen behind a viewfinder or an enlarged photo. */
export function DarkRoom({ label, onClose, children }: { label: string; onClose: () => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <IconButton icon="close" iconColor="white" size={28} accessibilityLabel="Close" onPress={onClose} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: "black", gap: space.gap },
});

import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/lib/theme";

import { Logo } from "./logo";

export function Splash() {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Tagalong"
      style={[styles.splash, { backgroundColor: colors.header }]}
    >
      <Logo size={200} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: "center", justifyContent: "center" },
});

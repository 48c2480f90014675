import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Logo } from "@/components/ui/logo";
import { QuietText } from "@/components/ui/quiet-text";
import { space, useAppTheme } from "@/lib/theme";

export function Welcome({ title, message }: { title: string; message: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.welcome}>
      <View style={[styles.tile, { backgroundColor: colors.header }]}>
        <Logo size={104} />
      </View>
      <Text variant="headlineMedium" role="heading" style={styles.title}>
        {title}
      </Text>
      <QuietText variant="bodyLarge" style={styles.message}>
        {message}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: "center", gap: space.gap, paddingTop: space.lg, paddingBottom: space.gap },
  tile: {
    width: 84,
    height: 84,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.gap,
  },
  title: { fontWeight: "700", textAlign: "center" },
  message: { textAlign: "center", maxWidth: 340 },
});

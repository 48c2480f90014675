import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { column, space } from "@/lib/theme";

import { Pill } from "./pill";
import { type Tone, useTone } from "./tag";

interface StripProps {
  icon: string;
  text: string;
  tone?: Tone;
  action: { label: string; onPress: () => void; busy?: boolean };
}

/** One line across the top of a screen, with the way to change what it reports. */
export function Strip({ icon, text, tone = "info", action }: StripProps) {
  const { backgroundColor, color } = useTone(tone);
  return (
    <View style={{ backgroundColor }}>
      <View style={styles.strip}>
        <Icon source={icon} size={20} color={color} />
        <Text variant="bodyMedium" role="status" style={[styles.text, { color }]}>
          {text}
        </Text>
        <Pill mode="text" {...action} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...column, flexDirection: "row", alignItems: "center", gap: space.gap, paddingLeft: space.page },
  text: { flex: 1 },
  action: { maxWidth: "50%" },
});

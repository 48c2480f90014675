import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import type { Person } from "@tagalong/contract";

import { useAppTheme } from "@/lib/theme";

import { Photo } from "./photo/photo";

/** Decorative: the name always stands beside it. */
export function Avatar({ person, size = 32 }: { person: Pick<Person, "displayName" | "photoUrl">; size?: number }) {
  const { colors } = useAppTheme();
  const initial = person.displayName.match(/\p{L}/u)?.[0].toUpperCase();
  const color = colors.onPrimaryContainer;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryContainer },
      ]}
    >
      {initial ? (
        <Text allowFontScaling={false} style={{ color, fontSize: size * 0.44, fontWeight: "600" }}>
          {initial}
        </Text>
      ) : (
        <Icon source="account" size={size * 0.6} color={color} />
      )}
      {person.photoUrl && <Photo url={person.photoUrl} small label="" style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  photo: { position: "absolute", width: "100%", height: "100%", backgroundColor: "transparent" },
});

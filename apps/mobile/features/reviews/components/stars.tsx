import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { STAR_CHOICES } from "@tagalong/contract";

import { useAppTheme } from "@/lib/theme";

export function Star({ isLit, size }: { isLit: boolean; size: number }) {
  const { colors } = useAppTheme();
  return <Icon source={isLit ? "star" : "star-outline"} size={size} color={isLit ? colors.starInk : colors.outline} />;
}

export function Stars({ stars }: { stars: number }) {
  return (
    <View accessible role="img" aria-label={`${stars} out of 5 stars`} style={styles.row}>
      {STAR_CHOICES.map((choice) => (
        <Star key={choice} isLit={choice <= stars} size={20} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});

import { StyleSheet, View } from "react-native";

import { Bone } from "@/components/ui";
import { column, space } from "@/lib/theme";

export function ProfileSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      <View style={styles.identity}>
        <Bone width={72} height={72} />
        <Bone width="50%" height={28} />
      </View>
      <Bone height={250} />
      <Bone width="30%" height={28} />
      <Bone height={130} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexShrink: 1, overflow: "hidden", padding: space.page, gap: space.page },
  identity: { flexDirection: "row", alignItems: "center", gap: space.page },
});

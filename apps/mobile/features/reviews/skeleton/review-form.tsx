import { StyleSheet, View } from "react-native";

import { Bone } from "@/components/ui";
import { column, space } from "@/lib/theme";

export function ReviewFormSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      <Bone width={72} height={72} />
      <Bone width="60%" height={28} />
      <Bone width={270} height={48} />
      <Bone height={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, alignItems: "center", padding: space.page, paddingTop: space.lg, gap: space.lg },
});

import { View } from "react-native";

import { Bone, CardsSkeleton } from "@/components/ui";

import { useMapHeight } from "../components/trip-map";

export function DetailSkeleton() {
  return (
    <View style={{ flex: 1 }}>
      <Bone height={useMapHeight()} />
      <CardsSkeleton count={2} />
    </View>
  );
}

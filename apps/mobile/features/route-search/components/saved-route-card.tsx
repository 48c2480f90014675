import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useNavigation } from "@react-navigation/native";

import type { TravelerRoute } from "@tagalong/contract";

import { Card, IconLine, Tag } from "@/components/ui";
import { space } from "@/lib/theme";

/** Pressing it runs the search again. */
export function SavedRouteCard({ route, footer }: { route: TravelerRoute; footer?: ReactNode }) {
  const navigation = useNavigation();
  const { id, name, start, end, maxDetourKm, alerts, newJobCount } = route;
  return (
    <View role="group" aria-label={name}>
      <Card footer={footer} onPress={() => navigation.navigate("RouteSearch", { savedRouteId: id }, { pop: true })}>
        <View style={styles.title}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {newJobCount > 0 && <Tag tone="success" label={`${newJobCount} new ${newJobCount === 1 ? "job" : "jobs"}`} />}
        </View>
        <View style={styles.facts}>
          <IconLine icon="circle-slice-8" numberOfLines={1}>
            {start.label}
          </IconLine>
          <IconLine icon="flag-checkered" numberOfLines={1}>
            {end.label}
          </IconLine>
          <IconLine icon={alerts ? "bell-outline" : "bell-off-outline"}>
            {maxDetourKm} km detour · Alerts {alerts ? "on" : "off"}
          </IconLine>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: space.gap },
  name: { flex: 1 },
  facts: { gap: space.xs },
});

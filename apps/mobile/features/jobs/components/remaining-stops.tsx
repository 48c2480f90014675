import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useNavigation } from "@react-navigation/native";

import type { RemainingStop } from "@tagalong/contract";

import { Card, IconLine, QuietText } from "@/components/ui";
import { StopCard } from "@/features/deliveries";
import { LocationWarning } from "@/features/tracking";
import { formatDateTime } from "@/lib/dayjs";
import { space, useAppTheme } from "@/lib/theme";

import { useRemainingStops } from "../api/list-remaining-stops";

const taskAt = ({ kind, itemTitle }: RemainingStop) => `${kind === "pickup" ? "Pick up" : "Drop off"} ${itemTitle}`;

/** The next stop, and with several jobs in hand the order of the rest. */
export function RemainingStops() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const [next, ...later] = useRemainingStops().data ?? [];
  if (!next) return null;

  return (
    <View style={styles.stops}>
      <LocationWarning />
      <StopCard
        kind={next.kind}
        place={next.place}
        caption="Next stop"
        onPress={() => navigation.navigate("DeliveryDetail", { id: next.jobId })}
      >
        <QuietText>{taskAt(next)}</QuietText>
        <IconLine icon="clock-outline">
          {next.kind === "pickup"
            ? `Ready from: ${formatDateTime(next.readyAt)}`
            : `Deliver by: ${formatDateTime(next.deliverBy)}`}
        </IconLine>
      </StopCard>
      {later.some(({ jobId }) => jobId !== next.jobId) && (
        <Card>
          <Text variant="labelLarge">Then</Text>
          {later.map((stop) => (
            <IconLine
              key={`${stop.jobId} ${stop.kind}`}
              icon={stop.kind === "pickup" ? "circle-slice-8" : "map-marker"}
              iconColor={stop.kind === "pickup" ? colors.success : colors.error}
            >
              {taskAt(stop)} · {stop.place.label}
            </IconLine>
          ))}
        </Card>
      )}
      <Text variant="titleSmall" role="heading" style={styles.heading}>
        Your jobs
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: space.gap },
  heading: { marginTop: space.gap },
});

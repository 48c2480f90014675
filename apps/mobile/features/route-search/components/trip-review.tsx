import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, IconButton, Text } from "react-native-paper";

import type { Place } from "@tagalong/contract";

import { QueryView } from "@/components/screens";
import { Card, Notice, Pill, QuietText } from "@/components/ui";
import { formatTime } from "@/lib/dayjs";
import { MIN_TARGET, column, space, useAppTheme } from "@/lib/theme";

import type { PlannedTrip } from "../api/plan-trip";
import { formatMinutes } from "../format";
import type { TripChoice } from "../hooks/use-trip-choice";
import type { RouteTerms } from "../terms";
import { CostFigures } from "./cost-figures";
import { NumberDisc } from "./number-disc";

interface StopRowProps {
  marker: ReactNode;
  title: string;
  place: Place | null;
  at: string;
  waitMin?: number;
  isLast?: boolean;
}

function StopRow({ marker, title, place, at, waitMin = 0, isLast }: StopRowProps) {
  const { colors } = useAppTheme();
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.rail}>
        {marker}
        {!isLast && <View style={[styles.thread, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        <QuietText>{place?.label}</QuietText>
        {waitMin >= 1 && <QuietText>Wait {formatMinutes(waitMin)} until it is ready</QuietText>}
      </View>
      <Text variant="labelLarge" style={styles.time}>
        {formatTime(at)}
      </Text>
    </View>
  );
}

function StopOrder({ plan, terms }: { plan: PlannedTrip; terms: RouteTerms }) {
  const { colors } = useAppTheme();
  return (
    <View role="list" aria-label="Stops in order">
      <StopRow
        marker={<Icon source="circle-slice-8" size={26} />}
        title="Leave"
        place={terms.start}
        at={plan.departAt}
      />
      {plan.stops.map(({ jobId, kind, itemTitle, place, arriveAt, waitMin }, index) => (
        <StopRow
          key={`${jobId} ${kind}`}
          marker={<NumberDisc number={index + 1} color={kind === "pickup" ? colors.success : colors.error} />}
          title={`${kind === "pickup" ? "Pick up" : "Drop off"} ${itemTitle}`}
          place={place}
          at={arriveAt}
          waitMin={waitMin}
        />
      ))}
      <StopRow
        isLast
        marker={<Icon source="flag-checkered" size={26} />}
        title="Arrive"
        place={terms.end}
        at={plan.arriveAt}
      />
    </View>
  );
}

/** The ticked jobs as one trip, or the reason that they make none. */
export function TripReview({ choice, terms }: { choice: TripChoice; terms: RouteTerms }) {
  const { ticked, tickedPlan, untick } = choice;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <QueryView query={tickedPlan}>
        {(plan) =>
          plan.status === "planned" ? (
            <>
              <Card>
                <CostFigures cost={plan} />
              </Card>
              <StopOrder plan={plan} terms={terms} />
            </>
          ) : (
            <>
              <Notice tone="error">{plan.message}</Notice>
              {plan.jobIds.length > 0 && (
                <Pill
                  mode="tonal"
                  label={`Leave out ${plan.jobIds.length === 1 ? "that job" : "those jobs"}`}
                  onPress={() => untick(plan.jobIds)}
                />
              )}
            </>
          )
        }
      </QueryView>
      <View>
        <QuietText variant="labelLarge">Jobs on this trip</QuietText>
        {ticked.map(({ id, itemTitle }) => (
          <View key={id} style={styles.job}>
            <Text variant="bodyLarge" style={styles.grow}>
              {itemTitle}
            </Text>
            <IconButton
              icon="close"
              size={20}
              accessibilityLabel={`Leave out ${itemTitle}`}
              onPress={() => untick([id])}
              style={styles.remove}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.page, paddingTop: space.gap, gap: space.page },
  stop: { flexDirection: "row", gap: space.md },
  rail: { width: 30, alignItems: "center" },
  thread: { flex: 1, width: 2, marginVertical: 2 },
  words: { flex: 1, paddingTop: 3, paddingBottom: space.md },
  time: { paddingTop: 3, fontVariant: ["tabular-nums"] },
  job: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  remove: { margin: 0, width: MIN_TARGET, height: MIN_TARGET },
});

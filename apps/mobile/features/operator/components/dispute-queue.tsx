import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useNavigation } from "@react-navigation/native";

import type { DisputeSummary } from "@tagalong/contract";

import { EmptyState, PagedList } from "@/components/screens";
import { Card, Choices, IconLine } from "@/components/ui";
import { formatAgo } from "@/lib/dayjs";
import { column, space } from "@/lib/theme";

import { useDisputes } from "../api/list-disputes";
import { CaseHead } from "./case-head";

const LISTS = [
  { value: "waiting", label: "Waiting" },
  { value: "resolved", label: "Resolved" },
] as const;

const EMPTY = {
  waiting: { title: "No disputes waiting", message: "A reported problem shows here, the oldest first." },
  resolved: { title: "None resolved yet", message: "Decided cases stay here." },
};

function DisputeRow({ dispute }: { dispute: DisputeSummary }) {
  const { navigate } = useNavigation();
  const { deliveryId: id, isOwnCase, reason, openedAt, resolvedAt } = dispute;
  return (
    <Card onPress={isOwnCase ? undefined : () => navigate("OperatorCase", { id })}>
      <CaseHead of={dispute} cents={dispute.feeCents} />
      <Text variant="bodyMedium" numberOfLines={3}>
        {reason}
      </Text>
      <IconLine icon="clock-outline">
        {resolvedAt ? `Resolved ${formatAgo(resolvedAt)}` : `Reported ${formatAgo(openedAt)}`}
      </IconLine>
    </Card>
  );
}

export function DisputeQueue() {
  const [status, setStatus] = useState<keyof typeof EMPTY>("waiting");
  return (
    <>
      <View style={styles.choices}>
        <Choices label="List" options={LISTS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={useDisputes(status)}
        empty={<EmptyState icon="scale-balance" {...EMPTY[status]} />}
        renderItem={(dispute) => <DisputeRow dispute={dispute} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { ...column, paddingHorizontal: space.page, paddingTop: space.md },
});

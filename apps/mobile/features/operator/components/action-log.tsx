import { Text } from "react-native-paper";

import { EmptyState, PagedList } from "@/components/screens";
import { Card, QuietText } from "@/components/ui";
import { formatDateTime } from "@/lib/dayjs";

import { useOperatorActions } from "../api/list-actions";

export function ActionLog() {
  return (
    <PagedList
      query={useOperatorActions()}
      empty={
        <EmptyState icon="history" title="Nothing done yet" message="Whatever an operator does is recorded here." />
      }
      renderItem={({ action, detail, operator, createdAt, targetId }) => (
        <Card>
          <Text variant="titleMedium">{action}</Text>
          {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
          <QuietText selectable variant="bodySmall">
            {operator.displayName} · {formatDateTime(createdAt)}
            {targetId && `\n${targetId}`}
          </QuietText>
        </Card>
      )}
    />
  );
}

import { Fragment } from "react";
import { Text } from "react-native-paper";

import type { AuditReport } from "@tagalong/contract";

import { ScrollScreen } from "@/components/screens";
import { Card, IconLine, Notice, Pill, QuietText } from "@/components/ui";
import { useAppTheme } from "@/lib/theme";

import { useAudit } from "../api/audit-books";
import { useSaveJournal } from "../api/save-journal";

function Findings({ report: { ok, counts, checks } }: { report: AuditReport }) {
  const { colors } = useAppTheme();
  return (
    <>
      {ok ? (
        <Notice tone="success" icon="check-circle-outline">
          The books are in order.
        </Notice>
      ) : (
        <Notice tone="error">The audit found problems.</Notice>
      )}
      {checks.map(({ name, problemCount, problems }) => (
        <Fragment key={name}>
          <IconLine icon={problemCount ? "close" : "check"} iconColor={problemCount ? colors.error : colors.success}>
            {problemCount ? `${name}: ${problemCount} wrong` : name}
          </IconLine>
          {problemCount > 0 && (
            <Text selectable variant="bodySmall">
              {problems.join("\n")}
            </Text>
          )}
        </Fragment>
      ))}
      <QuietText variant="bodySmall">
        Postings: {counts.postings} · Deliveries: {counts.deliveries} · Gateway records: {counts.gatewayRecords}
      </QuietText>
    </>
  );
}

export function Books() {
  const audit = useAudit();
  const journal = useSaveJournal();
  return (
    <ScrollScreen>
      <Card footer={<Pill label="Run the audit" busy={audit.isPending} onPress={() => audit.mutate()} />}>
        <Text variant="titleMedium" role="heading">
          Audit
        </Text>
        {audit.data ? (
          <Findings report={audit.data} />
        ) : (
          <QuietText>Checks the journal against itself, every Delivery, and the gateway’s own records.</QuietText>
        )}
      </Card>
      <Card
        footer={
          <Pill
            mode="tonal"
            icon="download"
            label="Save as CSV"
            busy={journal.isPending}
            onPress={() => journal.mutate()}
          />
        }
      >
        <Text variant="titleMedium" role="heading">
          Journal
        </Text>
        <QuietText>Every posting, for a spreadsheet or an accountant.</QuietText>
      </Card>
    </ScrollScreen>
  );
}

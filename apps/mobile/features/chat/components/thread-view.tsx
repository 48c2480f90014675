import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { FlashList, type FlashListRef } from "@shopify/flash-list";

import type { Message, Person } from "@tagalong/contract";

import { EmptyState, ListCell } from "@/components/screens";
import { QuietText } from "@/components/ui";
import { formatDateTime, formatDay, formatTime } from "@/lib/dayjs";
import { column, space } from "@/lib/theme";

import type { Thread } from "../api/list-messages";
import { useMarkRead } from "../api/mark-read";
import { sendNew } from "../api/send-message";
import { type Outgoing, arrivals, settleOutbox, useOutbox } from "../outbox";
import { Bubble, OutgoingBubble } from "./bubble";
import { Composer } from "./composer";

type Row = Outgoing | (Message & { key: string; day?: string });

const withDays = (messages: Message[]): Row[] =>
  messages.map((message, at) => {
    const day = formatDay(message.sentAt);
    const earlier = messages[at - 1];
    return { ...message, key: message.id, day: earlier && formatDay(earlier.sentAt) === day ? undefined : day };
  });

function RowView({ row, other }: { row: Row; other: Person }) {
  if (!("sentAt" in row)) return <OutgoingBubble item={row} />;
  const senderName = row.senderId === other.id ? other.displayName : undefined;
  return (
    <>
      {row.day && (
        <QuietText variant="labelMedium" style={styles.aside}>
          {row.day}
        </QuietText>
      )}
      <Bubble body={row.body} caption={formatTime(row.sentAt)} senderName={senderName} />
    </>
  );
}

interface ThreadViewProps {
  deliveryId: string;
  other: Person;
  thread: Thread;
}

export function ThreadView({ deliveryId, other, thread: { messages, closesAt } }: ThreadViewProps) {
  const list = useRef<FlashListRef<Row>>(null);
  const own = useMemo(() => messages.filter(({ senderId }) => senderId !== other.id), [messages, other.id]);
  const outbox = useOutbox((state) => state.outgoing);
  useEffect(() => settleOutbox(deliveryId, own), [deliveryId, own, outbox]);
  useMarkRead(deliveryId, messages.findLast(({ senderId }) => senderId === other.id)?.position);

  const outgoing = outbox.filter((item) => item.deliveryId === deliveryId);
  const arrivedKeys = arrivals(outgoing, own).map(({ key }) => key);
  const rows = [...withDays(messages), ...outgoing.filter(({ key }) => !arrivedKeys.includes(key))];

  function send(body: string) {
    sendNew({ deliveryId, body, after: messages.at(-1)?.position ?? 0 });
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  return (
    <>
      {rows.length === 0 ? (
        <View style={styles.empty}>
          <EmptyState
            compact
            icon="message-text-outline"
            title="No messages yet"
            message={`Only you and ${other.displayName} see this chat.`}
          />
        </View>
      ) : (
        <FlashList
          ref={list}
          tabIndex={0}
          data={rows}
          CellRendererComponent={ListCell}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <RowView row={item} other={other} />
            </View>
          )}
          maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 }}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
        />
      )}
      {closesAt && (
        <QuietText variant="bodySmall" style={styles.aside}>
          This chat closes: {formatDateTime(closesAt)}
        </QuietText>
      )}
      <Composer deliveryId={deliveryId} onSend={send} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, overflow: "hidden" },
  row: { ...column, paddingHorizontal: space.page, paddingBottom: 6 },
  aside: { textAlign: "center", padding: space.gap },
});

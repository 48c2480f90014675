import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Pill, QuietText } from "@/components/ui";
import { confirm } from "@/lib/confirm";
import { space, useAppTheme } from "@/lib/theme";

import { sendOutgoing } from "../api/send-message";
import { type Outgoing, dropOutgoing, useOutbox } from "../outbox";

interface BubbleProps {
  body: string;
  caption: string;
  /** Left out for the viewer's own. */
  senderName?: string;
}

export function Bubble({ body, caption, senderName }: BubbleProps) {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = senderName
    ? [colors.card, colors.onSurface]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <View
      accessible
      role="article"
      aria-label={`${senderName ?? "You"}: ${body}, ${caption}`}
      style={[styles.bubble, senderName ? styles.theirs : styles.own, { backgroundColor }]}
    >
      <Text selectable variant="bodyLarge" style={{ color }}>
        {body}
      </Text>
      <QuietText variant="labelSmall" style={styles.caption}>
        {caption}
      </QuietText>
    </View>
  );
}

export function OutgoingBubble({ item, canResend = true }: { item: Outgoing; canResend?: boolean }) {
  const { colors } = useAppTheme();
  const isSending = useOutbox(({ sendingKeys }) => sendingKeys.includes(item.key));
  if (item.messageId || isSending) return <Bubble body={item.body} caption={item.messageId ? "Sent" : "Sending…"} />;

  async function discard() {
    const question = { title: "Discard this message?", message: "It has not been sent.", confirmLabel: "Discard" };
    if (await confirm({ ...question, destructive: true })) dropOutgoing([item.key]);
  }
  return (
    <>
      <Bubble body={item.body} caption="Not sent" />
      <View style={styles.trouble}>
        {item.failure && (
          <Text variant="bodySmall" role="alert" style={{ color: colors.error }}>
            {item.failure}
          </Text>
        )}
        <Pill mode="text" destructive label="Discard" onPress={discard} />
        {canResend && <Pill mode="text" label="Send again" onPress={() => sendOutgoing(item)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "85%", borderRadius: 18, paddingHorizontal: 14, paddingVertical: space.gap },
  own: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
  theirs: { alignSelf: "flex-start", borderBottomLeftRadius: 4 },
  caption: { alignSelf: "flex-end" },
  trouble: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
});

import { useUnread } from "@/hooks/use-unread";

import { Tag } from "./tag";

export function UnreadLine({ deliveryId }: { deliveryId: string }) {
  const count = useUnread({ deliveryId });
  if (count === 0) return null;
  return <Tag tone="error" icon="message-text" label={count === 1 ? "1 new message" : `${count} new messages`} />;
}

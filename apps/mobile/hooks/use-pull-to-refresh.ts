import { useState } from "react";

import { messages } from "@tagalong/contract";

import { isOnline } from "@/lib/network";
import { toast } from "@/lib/toast";

/** The spinner shows for the user's own pull, never for a poll. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    if (await isOnline()) await refetch?.();
    else toast.error(messages.offline);
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

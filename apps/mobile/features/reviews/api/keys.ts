import { queryClient } from "@/lib/react-query";

/** Reviews, profiles, people and the feed show each other's data, so they share one root and refresh together. */
export const communityKey = (...parts: unknown[]): unknown[] => ["community", ...parts];

export const refreshCommunity = (): Promise<void> => queryClient.invalidateQueries({ queryKey: communityKey() });

import { useIsFocused } from "@react-navigation/native";

type Polled = { state: { data?: unknown } };

const pagesOf = ({ state }: Polled): number => (state.data as { pages?: unknown[] } | undefined)?.pages?.length ?? 1;

/**
 * Query options: refresh whenever the screen comes back into view, and poll only while it is in view.
 * A list reloads all its pages, so the further it has been scrolled, the less often it is polled.
 */
export function useWhileFocused(pollEveryMs: number | false = false) {
  const isFocused = useIsFocused();
  return {
    subscribed: isFocused,
    refetchInterval: (query: Polled) => isFocused && pollEveryMs && pollEveryMs * pagesOf(query),
  };
}

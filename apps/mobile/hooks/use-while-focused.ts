import { useIsFocused } from "@react-navigation/native";

/** Query options: refresh whenever the screen comes back into view, and poll only while it is in view. */
export function useWhileFocused(pollEveryMs: number | false = false) {
  const isFocused = useIsFocused();
  return { subscribed: isFocused, refetchInterval: isFocused && pollEveryMs };
}

import { useQuery } from "@tanstack/react-query";

import { SECOND, listRemainingStops } from "@tagalong/contract";

import { useWhileFocused } from "@/hooks/use-while-focused";
import { call } from "@/lib/api";

export const useRemainingStops = () =>
  useQuery({
    queryKey: ["deliveries", "stops"],
    queryFn: async ({ signal }) => (await call(listRemainingStops, { signal })).items,
    ...useWhileFocused(30 * SECOND),
  });

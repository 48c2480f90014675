import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import { MINUTE, roundedPoint } from "@tagalong/contract";

import { useWhileFocused } from "@/hooks/use-while-focused";
import { currentFix, positionPermission } from "@/lib/position";
import { usePretendPosition } from "@/lib/pretend-position";
import { queryClient } from "@/lib/react-query";
import { toast } from "@/lib/toast";

/** Where the Traveler is, if they have allowed that. Only `ask` ever shows the system's question. */
export function useOwnPosition() {
  const pretended = usePretendPosition(({ point, driving }) => (driving ? "driving" : point));
  const queryKey = ["own-position", pretended];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => ((await positionPermission()) === "granted" ? roundedPoint(await currentFix()) : null),
    placeholderData: keepPreviousData,
    networkMode: "always",
    retry: false,
    meta: { persist: false },
    ...useWhileFocused(MINUTE),
  });
  const ask = useMutation({
    mutationFn: currentFix,
    onSuccess: (fix) => queryClient.setQueryData(queryKey, roundedPoint(fix)),
    onError: ({ message }) => toast.error(`${message} Search for a place instead.`),
    meta: { inlineErrors: true },
  });
  return { point: data ?? undefined, isPending, ask };
}

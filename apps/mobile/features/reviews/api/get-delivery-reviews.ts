import { useQuery } from "@tanstack/react-query";

import { getDeliveryReviews } from "@tagalong/contract";

import { useWhileFocused } from "@/hooks/use-while-focused";
import { call } from "@/lib/api";

import { communityKey } from "./keys";

export const useDeliveryReviews = (id: string, pollEveryMs?: number) =>
  useQuery({
    queryKey: communityKey("delivery", id),
    queryFn: ({ signal }) => call(getDeliveryReviews, { params: { id }, signal }),
    ...useWhileFocused(pollEveryMs),
  });

import { useQuery } from "@tanstack/react-query";

import { getWallet } from "@tagalong/contract";

import { useWhileFocused } from "@/hooks/use-while-focused";
import { call } from "@/lib/api";

export const useWallet = () =>
  useQuery({
    queryKey: ["wallet", "balance"],
    queryFn: ({ signal }) => call(getWallet, { signal }),
    ...useWhileFocused(),
  });

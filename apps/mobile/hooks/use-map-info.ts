import { useQuery } from "@tanstack/react-query";

import { MINUTE, getMapInfo } from "@tagalong/contract";

import { call } from "@/lib/api";

export const useMapInfo = () =>
  useQuery({ queryKey: ["map"], queryFn: ({ signal }) => call(getMapInfo, { signal }), staleTime: MINUTE });

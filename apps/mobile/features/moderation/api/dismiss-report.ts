import { useMutation } from "@tanstack/react-query";

import { dismissReport } from "@tagalong/contract";

import { refreshCommunity } from "@/features/reviews";
import { call } from "@/lib/api";

export const useDismissReport = () =>
  useMutation({ mutationFn: (id: string) => call(dismissReport, { params: { id } }), onSuccess: refreshCommunity });

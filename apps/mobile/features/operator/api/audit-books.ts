import { useMutation } from "@tanstack/react-query";

import { auditBooks } from "@tagalong/contract";

import { call } from "@/lib/api";

export const useAudit = () => useMutation({ mutationFn: () => call(auditBooks) });

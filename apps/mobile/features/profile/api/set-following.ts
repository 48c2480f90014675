import { useMutation } from "@tanstack/react-query";

import { followUser, unfollowUser } from "@tagalong/contract";

import { refreshCommunity } from "@/features/reviews";
import { call } from "@/lib/api";

export const useSetFollowing = () =>
  useMutation({
    mutationFn: ({ id, follows }: { id: string; follows: boolean }) =>
      call(follows ? followUser : unfollowUser, { params: { id } }),
    onSuccess: refreshCommunity,
  });

import { useForm } from "react-hook-form";

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";

import { MAX_REVIEW_LENGTH, type Review, replyInput } from "@tagalong/contract";

import { ActionBar, QueryView, ScrollScreen } from "@/components/screens";
import { CardsSkeleton, FormError, IconLine, Pill } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { showServerError } from "@/lib/forms";
import type { ScreenProps } from "@/lib/navigation";

import { useReview } from "../api/get-review";
import { useReplyToReview } from "../api/reply-to-review";
import { CountedField } from "./counted-field";
import { ReviewCard } from "./review-card";

function ReplyForm({ review }: { review: Review }) {
  const navigation = useNavigation();
  const replying = useReplyToReview(review.id);
  const form = useForm({ resolver: zodResolver(replyInput), defaultValues: { body: "" } });
  const leave = useLeaveGuard(form.formState.isDirty);

  const post = form.handleSubmit((reply) =>
    replying.mutate(reply, {
      onSuccess: () => leave(navigation.goBack),
      onError: (error) => showServerError(form, error),
    }),
  );

  return (
    <ScrollScreen
      footer={
        <ActionBar>
          <Pill mode="outlined" label="Cancel" onPress={navigation.goBack} />
          <Pill label="Post reply" busy={replying.isPending} onPress={post} />
        </ActionBar>
      }
    >
      <ReviewCard review={{ ...review, actions: [] }} />
      <CountedField control={form.control} name="body" label="Your reply" max={MAX_REVIEW_LENGTH} />
      <FormError control={form.control} />
      <IconLine icon="earth">You get one reply. It shows in public under the review, and cannot be changed.</IconLine>
    </ScrollScreen>
  );
}

export function ReplyScreen({ route }: ScreenProps<"Reply">) {
  const query = useReview(route.params.reviewId);
  return (
    <QueryView query={query} skeleton={<CardsSkeleton count={1} />}>
      {(review) =>
        review.actions.includes("reply") ? (
          <ReplyForm review={review} />
        ) : (
          <ScrollScreen>
            <ReviewCard review={review} namesSubject />
          </ScrollScreen>
        )
      }
    </QueryView>
  );
}

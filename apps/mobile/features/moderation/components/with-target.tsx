import type { ComponentType } from "react";

import { type ModerationTarget, moderationTargetSchema } from "@tagalong/contract";

import { EmptyState } from "@/components/screens";
import type { ScreenProps } from "@/lib/navigation";

export interface TargetProps {
  target: ModerationTarget;
  id: string;
}

/** Makes a screen of a form about a review, a reply or a user. The kind comes from a URL, so it is checked. */
export const withTarget = (Form: ComponentType<TargetProps>) =>
  function TargetScreen({ route: { params } }: ScreenProps<"Report" | "Sanction">) {
    const { data: target } = moderationTargetSchema.safeParse(params.kind);
    return target ? (
      <Form target={target} id={params.id} />
    ) : (
      <EmptyState icon="information-outline" title="Not found" />
    );
  };

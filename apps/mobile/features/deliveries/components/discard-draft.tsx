import { useNavigation } from "@react-navigation/native";

import { Pill } from "@/components/ui";
import { confirm } from "@/lib/confirm";

import { useDiscardDraft } from "../api/discard-draft";

export function DiscardDraft({ id }: { id: string }) {
  const navigation = useNavigation();
  const discard = useDiscardDraft(id);

  async function ask() {
    const question = { title: "Discard this draft?", message: "You have not been charged for it." };
    if (await confirm({ ...question, confirmLabel: "Discard", cancelLabel: "Keep it", destructive: true })) {
      discard.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }
  return <Pill destructive mode="outlined" label="Discard" busy={discard.isPending} onPress={ask} />;
}

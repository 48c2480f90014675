import { useLayoutEffect, useState } from "react";
import { View } from "react-native";

import { useNavigation } from "@react-navigation/native";

import type { Profile } from "@tagalong/contract";

import { HeaderButton } from "@/components/screens";
import { Sheet } from "@/components/ui";
import { confirm } from "@/lib/confirm";

import { useSetBlocked } from "../api/set-blocked";
import { MenuRow } from "./menu-row";

/** The header's button for reporting or blocking someone, and its sheet. */
export function SafetyMenu({ profile: { id, displayName, isBlocked } }: { profile: Profile }) {
  const navigation = useNavigation();
  const blocking = useSetBlocked();
  const [isOpen, setIsOpen] = useState(false);

  useLayoutEffect(() => {
    const headerRight = () => (
      <HeaderButton icon="dots-vertical" label="Report or block" onPress={() => setIsOpen(true)} />
    );
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  function report() {
    setIsOpen(false);
    navigation.navigate("Report", { kind: "user", id });
  }

  async function block() {
    setIsOpen(false);
    const isSure = await confirm({
      title: `Block ${displayName}?`,
      message:
        "Neither of you will see or accept the other's jobs, or follow the other. They aren't notified. " +
        "Reviews stay, and a delivery already accepted goes ahead.",
      confirmLabel: "Block",
      destructive: true,
    });
    if (isSure) blocking.mutate({ id, blocks: true });
  }

  return (
    <Sheet visible={isOpen} title={displayName} onDismiss={() => setIsOpen(false)}>
      <View>
        <MenuRow icon="flag-outline" label="Report" onPress={report} />
        {!isBlocked && <MenuRow icon="account-cancel-outline" label="Block" onPress={block} />}
      </View>
    </Sheet>
  );
}

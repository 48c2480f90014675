import { useEffect, useState } from "react";

import { StackActions, useNavigation } from "@react-navigation/native";

import { QueryView } from "@/components/screens";
import type { ScreenProps } from "@/lib/navigation";
import { toast } from "@/lib/toast";

import { useStartingPoint } from "../api/open-request";
import { ALREADY_PAID } from "../api/submit-request";
import { RequestSteps } from "./request-steps";

function AlreadyPaid({ id }: { id: string }) {
  const navigation = useNavigation();
  useEffect(() => {
    toast.info(ALREADY_PAID);
    navigation.dispatch(StackActions.replace("DeliveryDetail", { id }));
  }, [navigation, id]);
  return null;
}

export function NewRequest({ route }: ScreenProps<"NewRequest">) {
  // The parameters change when the form becomes a draft, which must not reopen it.
  const [origin] = useState({ ...route.params });
  const query = useStartingPoint(origin);
  return (
    <QueryView query={query}>
      {(start) =>
        "paidId" in start ? <AlreadyPaid id={start.paidId} /> : <RequestSteps origin={origin} start={start} />
      }
    </QueryView>
  );
}

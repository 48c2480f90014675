import { useState } from "react";

import { Pill } from "@/components/ui";

import { LocationSheet } from "./location-sheet";

export function AllowLocation() {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <>
      <Pill mode="tonal" icon="crosshairs-gps" label="Allow location" onPress={() => setIsAsking(true)} />
      {isAsking && <LocationSheet onGranted={close} onDismiss={close} />}
    </>
  );
}

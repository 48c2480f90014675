import { useEffect } from "react";

import { focusManager, onlineManager } from "@tanstack/react-query";

import { useLocationAccess } from "./api/location-access";
import { reconcileTrips, useTracker } from "./tracker";

/** Reconciles at start, back in front, back online, and when the permission changes mid-trip. */
export function useTracking(): void {
  const access = useLocationAccess(useTracker(({ isCarrying }) => isCarrying));
  useEffect(() => void reconcileTrips(), [access]);

  useEffect(() => {
    const reconcileIf = (isBack: boolean) => void (isBack && reconcileTrips());
    const stops = [focusManager.subscribe(reconcileIf), onlineManager.subscribe(reconcileIf)];
    return () => stops.forEach((stop) => stop());
  }, []);
}

import { messages } from "@tagalong/contract";

import { Notice } from "@/components/ui";

import { useLocationAccess } from "../api/location-access";
import { AllowLocation } from "./allow-location";

/** For a Traveler with a job in hand. Shows nothing while all is well. */
export function LocationWarning() {
  const access = useLocationAccess();
  if (!access || access === "granted") return null;
  return (
    <>
      {access === "while-using" ? (
        <Notice tone="warning" icon="map-marker-alert-outline">
          Location is allowed only while using the app, so tracking stops if Tagalong is closed.
        </Notice>
      ) : (
        <Notice tone="error" icon="map-marker-off-outline">
          {messages.locationNeeded}. The Shipper cannot follow their item until you allow it.
        </Notice>
      )}
      <AllowLocation />
    </>
  );
}

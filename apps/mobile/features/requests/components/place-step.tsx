import { useController } from "react-hook-form";

import { PlacePicker } from "@/features/places";

import type { RequestForm } from "../hooks/use-request-form";

export function PlaceStep({ form, name }: { form: RequestForm; name: "pickup" | "dropoff" }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <PlacePicker
      label={name === "pickup" ? "Pickup address" : "Drop-off address"}
      kind={name}
      value={field.value}
      onChange={field.onChange}
      near={form.getValues("pickup")}
      error={fieldState.error?.message}
    />
  );
}

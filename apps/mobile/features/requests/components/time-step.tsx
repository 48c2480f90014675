import { useFormState, useWatch } from "react-hook-form";

import { ChoiceField, Choices, DateTimeField, Field, Notice } from "@/components/ui";
import { formatDateTime } from "@/lib/dayjs";

import type { RequestForm } from "../hooks/use-request-form";
import { type RequestValues, WINDOW_HOURS, windowOf } from "../request-values";

const READY = [
  { value: "now", label: "Now" },
  { value: "later", label: "Later" },
];
const WITHIN = [
  ...WINDOW_HOURS.map((hours) => ({ value: hours, label: `${hours} hours` })),
  { value: "custom" as const, label: "Pick a time" },
];

export function TimeStep({ form }: { form: RequestForm }) {
  const { control } = form;
  const values = useWatch({ control }) as RequestValues;
  const { errors } = useFormState({ control });
  const { deliverBy } = windowOf(values, new Date());
  const isCustom = values.within === "custom";

  function chooseWithin(within: RequestValues["within"]): void {
    // The picker starts from the deadline that was showing.
    if (within === "custom") form.setValue("deliverBy", deliverBy.toISOString());
    form.setValue("within", within);
  }

  return (
    <>
      <ChoiceField control={control} name="ready" label="Ready for pickup" options={READY} />
      {values.ready === "later" && <DateTimeField control={control} name="readyAt" label="Ready by" />}
      <Field
        label="Deliver within"
        hint="A wider window reaches more Travelers."
        error={isCustom ? undefined : errors.deliverBy?.message}
      >
        <Choices label="Deliver within" options={WITHIN} value={values.within} onChange={chooseWithin} />
      </Field>
      {isCustom && <DateTimeField control={control} name="deliverBy" label="Deliver by" />}
      <Notice icon="clock-outline">
        Deadline: {formatDateTime(deliverBy)}. If nobody has picked it up by then, you pay nothing.
      </Notice>
    </>
  );
}

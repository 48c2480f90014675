import { useController, useForm } from "react-hook-form";

import { zodResolver } from "@hookform/resolvers/zod";
import * as z from "zod";

import { routeNameInput } from "@tagalong/contract";

import { ActionBar } from "@/components/screens";
import { CheckRow, FormError, Pill, Sheet, TextField } from "@/components/ui";
import { showServerError } from "@/lib/forms";

const schema = z.object({ name: routeNameInput, alerts: z.boolean() });
type Values = z.infer<typeof schema>;

interface RouteNameSheetProps {
  title: string;
  initial: Values;
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
}

export function RouteNameSheet({ title, initial: { name, alerts }, onSave, onClose }: RouteNameSheetProps) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name, alerts } });
  const { control } = form;
  const { field } = useController({ control, name: "alerts" });
  const submit = form.handleSubmit((values) => onSave(values).then(onClose, (error) => showServerError(form, error)));
  return (
    <Sheet
      visible
      title={title}
      onDismiss={onClose}
      footer={
        <ActionBar>
          <Pill mode="outlined" label="Cancel" onPress={onClose} />
          <Pill label="Save" busy={form.formState.isSubmitting} onPress={submit} />
        </ActionBar>
      }
    >
      <TextField control={control} name="name" label="Name" selectTextOnFocus onSubmitEditing={() => submit()} />
      <CheckRow label="Tell me when a new job fits" checked={field.value} onChange={field.onChange} />
      <FormError control={control} />
    </Sheet>
  );
}

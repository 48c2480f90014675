import { useEffect, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";

import { zodResolver } from "@hookform/resolvers/zod";

import { type Problems, fieldsOfStep, firstStepWith, stepInput } from "../request-rules";
import type { RequestValues } from "../request-values";
import type { OpenRequest } from "../unfinished";

export type RequestForm = UseFormReturn<RequestValues>;

export function useRequestForm(request: OpenRequest) {
  const [step, setStep] = useState(request.state.step);
  const form = useForm({ resolver: zodResolver(stepInput(step)), defaultValues: request.state.values });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          void request.change({ values });
          // An error can hang on another field than its own, as the window's does on when the item is ready.
          const failed = fieldsOfStep(step).filter((field) => form.getFieldState(field).invalid);
          if (name && failed.length > 0) void form.trigger(failed);
        },
      }),
    [form, request, step],
  );

  function goTo(next: number): void {
    form.reset(form.getValues());
    setStep(next);
    void request.change({ step: next });
  }

  /** Opens the first step that has a problem. False if none has. */
  function showProblems(problems: Problems): boolean {
    const failed = firstStepWith(problems);
    if (failed < 0) return false;
    goTo(failed);
    for (const field of fieldsOfStep(failed)) if (problems[field]) form.setError(field, { message: problems[field] });
    return true;
  }

  return { form, step, goTo, showProblems, next: form.handleSubmit(() => goTo(step + 1)) };
}

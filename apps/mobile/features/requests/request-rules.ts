import * as z from "zod";

import {
  type DeliveryTerms,
  deliveryTermsInput,
  distanceProblem,
  typedCents,
  typedKilograms,
  windowProblem,
} from "@tagalong/contract";

import { type RequestValues, typedFeeOf, windowOf } from "./request-values";

export type FieldName = keyof RequestValues;
export type Problems = Partial<Record<FieldName, string>>;

export const STEPS = [
  { title: "Pickup", fields: ["pickup"] },
  { title: "Drop-off", fields: ["dropoff"] },
  { title: "Item", fields: ["itemTitle", "sizeClass", "weightKg", "photoUrls", "note"] },
  { title: "Time", fields: ["readyAt", "deliverBy"] },
  { title: "Price", fields: ["fee"] },
  { title: "Pay", fields: [] },
] as const satisfies { title: string; fields: FieldName[] }[];

export const SUMMARY = STEPS.length - 1;

export const fieldsOfStep = (step: number): readonly FieldName[] => STEPS[step]?.fields ?? [];

const rules = deliveryTermsInput.shape;
export const typedFee = typedCents.pipe(rules.feeCents);
export const typedWeight = typedKilograms.pipe(rules.weightKg);
const chosen = (message: string) => z.unknown().refine(Boolean, message);

const typedTerms = deliveryTermsInput.extend({
  pickup: chosen("Choose where the item is picked up").pipe(rules.pickup),
  dropoff: chosen("Choose where the item goes").pipe(rules.dropoff),
  weightKg: typedWeight,
  feeCents: typedFee,
});

/** Messages by the contract's field paths, as messages by this form's fields. The first for a field wins. */
export function toProblems(messages: [path: string, message: string][]): Problems {
  const fieldOf = (path: string) => (path === "feeCents" ? "fee" : path.split(".")[0]);
  return Object.fromEntries(messages.map(([path, message]) => [fieldOf(path), message]).reverse());
}

/** The terms to send, or what stands in the way. */
export function checkRequest(values: RequestValues, now: Date): { terms?: DeliveryTerms; problems: Problems } {
  const { pickup, dropoff } = values;
  const { readyAt, deliverBy } = windowOf(values, now);
  const parsed = typedTerms.safeParse({
    ...values,
    readyAt: readyAt.toISOString(),
    deliverBy: deliverBy.toISOString(),
    feeCents: typedFeeOf(values),
  });
  const messages = (parsed.error?.issues ?? []).map(({ path, message }): [string, string] => [path.join("."), message]);
  for (const problem of [
    pickup && dropoff && distanceProblem(pickup, dropoff),
    windowProblem(readyAt, deliverBy, now),
  ]) {
    if (problem) messages.push([problem.field, problem.message]);
  }
  return { terms: messages.length === 0 ? parsed.data : undefined, problems: toProblems(messages) };
}

/** Checks one step, and leaves the values as typed. */
export const stepInput = (step: number) =>
  z.custom<RequestValues>().superRefine((values, context) => {
    const { problems } = checkRequest(values, new Date());
    for (const field of fieldsOfStep(step)) {
      if (problems[field]) context.addIssue({ code: "custom", path: [field], message: problems[field] });
    }
  });

/** -1 if no step has one. */
export const firstStepWith = (problems: Problems): number =>
  STEPS.findIndex(({ fields }) => fields.some((field) => problems[field]));

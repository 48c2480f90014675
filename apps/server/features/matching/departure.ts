/** A trip with no departure time, or one that has passed, starts now. */
export function departure(departAt: string | Date | null | undefined, now: Date): Date {
  const planned = new Date(departAt ?? now);
  return planned > now ? planned : now;
}

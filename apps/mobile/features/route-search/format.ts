/** "45 min", "2 h" or "1 h 5 min". */
export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  return hours === 0 ? `${rest} min` : rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

export const formatKm = (km: number): string => `${km.toFixed(km < 100 ? 1 : 0)} km`;

/** Whole dollars, as the figure is an estimate. */
export const formatHourly = (cents: number): string => `$${Math.round(cents / 100).toLocaleString("en-US")}`;

/** A place without its town. */
export const shortLabel = ({ label }: { label: string }): string =>
  label.startsWith("Pin at ") ? label : label.replace(/,.*/, "");

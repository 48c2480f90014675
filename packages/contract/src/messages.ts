/** Words that the app and the server both show. */
export const messages = {
  notLocal: "Too far or too heavy for local delivery",
  jobGone: "Job no longer available",
  locationNeeded: "Location needed to carry deliveries",
  payoutMethodNeeded: "Add a payout method before accepting a job",
  offline: "You're offline",
  codeLocked: "Too many wrong codes. Report a problem to get help with this delivery.",
  formerMember: "Former member",
} as const;

export const BATTERY_NOTICE =
  "Using GPS in the background can drain your battery. Tagalong uses it only while you carry an item.";

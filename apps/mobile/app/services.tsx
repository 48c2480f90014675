import { useKeepMeFresh } from "@/features/auth";

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Services() {
  useKeepMeFresh();
  return null;
}

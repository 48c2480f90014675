import { setTimeout as sleep } from "node:timers/promises";

/** Repeats until `attempt` resolves to something truthy. A throw counts as "not yet". */
export async function eventually<Result>(
  what: string,
  attempt: () => Result | Promise<Result>,
  timeoutMs = 90_000,
): Promise<NonNullable<Result>> {
  const deadline = performance.now() + timeoutMs;
  let cause: unknown;
  while (performance.now() < deadline) {
    try {
      const result = await attempt();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}

import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { Context, DueTask } from "./context";

/** Runs each task in its own loop. Returns a function that stops them and waits for the runs under way. */
export function startDueWork(context: Context, tasks: DueTask[]): () => Promise<void> {
  const stopping = new AbortController();
  setMaxListeners(tasks.length, stopping.signal);

  async function loop(task: DueTask): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      const done = await task.run(context).catch((err: unknown) => {
        context.log.error({ err, task: task.name }, "due work failed and will be tried again");
        return 0;
      });
      if (done === 0) await sleep(task.everyMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = Promise.all(tasks.map(loop));
  return async () => {
    stopping.abort();
    await loops;
  };
}

/** Runs until nothing is due, including whatever one task makes due for another. */
export async function finishDueWork(context: Context, tasks: DueTask[]): Promise<void> {
  let done: number;
  do {
    done = 0;
    for (const task of tasks) done += await task.run(context);
  } while (done > 0);
}

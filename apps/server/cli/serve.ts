import { startDueWork } from "@server/due-work";
import { dueTasks } from "@server/features";
import { buildApp, listen } from "@server/http/build-app";
import { closeContext, openContext } from "@server/open-context";
import type { Settings } from "@server/settings";

export async function serve(settings: Settings): Promise<void> {
  const context = await openContext(settings);
  const app = await buildApp(context);
  await listen(app, context);
  const stopDueWork = startDueWork(context, dueTasks);
  console.log(`Tagalong is running at ${context.publicUrl}`);

  async function stop(): Promise<void> {
    await Promise.all([app.close(), stopDueWork()]);
    await closeContext(context);
  }
  process.once("SIGINT", stop).once("SIGTERM", stop);
}

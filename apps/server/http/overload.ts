import type { FastifyInstance } from "fastify";

import { ApiError } from "@server/lib/errors";

/**
 * Refuses at once while `max` handlers are at work, where a queue would only make every answer late. Handlers are
 * counted and not connections, so that slow uploads cannot use up the room.
 */
export function shedOverload(app: FastifyInstance, max: number): void {
  const busy = new ApiError(503, "busy", "The server is busy. Try again in a moment.");
  let working = 0;

  app.addHook("onRequest", (_request, _reply, done) => done(working >= max ? busy : undefined));

  app.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      if (working >= max) throw busy;
      const answer = handler.call(this, request, reply);
      if (!(answer instanceof Promise)) return answer;
      working += 1;
      return answer.finally(() => (working -= 1));
    };
  });
}

import type { FastifyInstance } from "fastify";

import { ApiError } from "@server/lib/errors";

/** Of photos that have arrived and wait to be encoded. */
const MAX_UPLOAD_BYTES_HELD = 128 * 1024 * 1024;

/**
 * Refuses at once while `max` handlers are at work, where a queue would only make every answer late. Handlers are
 * counted and not connections, so that slow uploads cannot use up the room.
 */
export function shedOverload(app: FastifyInstance, max: number): void {
  const busy = new ApiError(503, "busy", "The server is busy. Try again in a moment.");
  let working = 0;
  let bytesHeld = 0;

  app.addHook("onRequest", (_request, _reply, done) => done(working >= max ? busy : undefined));

  app.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const bytes = Buffer.isBuffer(request.body) ? request.body.length : 0;
      if (working >= max || bytesHeld + bytes > MAX_UPLOAD_BYTES_HELD) throw busy;
      const answer = handler.call(this, request, reply);
      if (!(answer instanceof Promise)) return answer;
      working += 1;
      bytesHeld += bytes;
      return answer.finally(() => {
        working -= 1;
        bytesHeld -= bytes;
      });
    };
  });
}

import type { FastifyInstance } from "fastify";

/** All that is recorded of a request. The route is a pattern, as a path can hold a tracking token. */
export interface Answered {
  method: string;
  route: string;
  status: number;
  ms: number;
}

export function recordRequests(app: FastifyInstance, onAnswered?: (answered: Answered) => void): void {
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("x-request-id", request.id);
    done();
  });
  app.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url ?? "unknown";
    const answered = { method: request.method, route, status: reply.statusCode, ms: reply.elapsedTime };
    request.log.debug(answered, "answered");
    onAnswered?.(answered);
    done();
  });
}

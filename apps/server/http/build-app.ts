import helmet from "@fastify/helmet";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController, type RouteOptions } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { sql } from "kysely";

import type { Context } from "@server/context";
import { featureRoutes } from "@server/features";
import { notFound } from "@server/lib/errors";

import { guardRoutes } from "./access";
import { createApi } from "./api";
import { serveApiDocs } from "./api-docs";
import { replyWithError } from "./error-replies";
import { serveWebApp } from "./web-app";

const MAX_JSON_BYTES = 256 * 1024;

/** Builds the whole server without listening. `onRoute` hears of every route. */
export async function buildApp(context: Context, onRoute?: (route: RouteOptions) => void): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: replyWithError,
  });
  if (onRoute) app.addHook("onRoute", onRoute);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));

  // Many clients name the JSON type on calls that have no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );

  // Each page sets its own content policy.
  await app.register(helmet, { contentSecurityPolicy: false });
  await serveApiDocs(app);
  await serveWebApp(app, context);
  app.get("/health", async () => {
    await sql`select 1`.execute(context.db);
    return { status: "ok" };
  });

  await app.register(async (guarded) => {
    await guardRoutes(guarded, context);
    const api = createApi(guarded, context);
    for (const addRoutes of featureRoutes) await addRoutes(api, context);
  });
  await app.ready();
  return app;
}

/** Resolves to the address. */
export async function listen(app: FastifyInstance, context: Context): Promise<string> {
  const { HOST, PORT, PUBLIC_URL } = context.settings;
  const address = await app.listen({ host: HOST, port: PORT });
  context.publicUrl = PUBLIC_URL ?? address;
  return address;
}

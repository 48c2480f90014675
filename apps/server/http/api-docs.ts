import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { uploadPhoto } from "@tagalong/contract";

import { version } from "../../../package.json";

const description = `An error is \`{code, message}\`, plus \`fields\` for a form. A list is \`{items, nextCursor}\`.
Send an \`Idempotency-Key\` header with a call that changes something, and a repeat within 24 hours gets the first answer.`;

const photoBody = { consumes: ["image/jpeg"], body: { type: "string", format: "binary" } };

export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tagalong", version, description },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
      security: [{ accessToken: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: url === uploadPhoto.path ? { ...schema, ...photoBody } : schema };
    },
  });
  await app.register(swaggerUi, { routePrefix: "/docs", staticCSP: true, uiConfig: { layout: "BaseLayout" } });

  let document: string | undefined;
  app.get("/openapi.json", { schema: { hide: true } }, (_request, reply) =>
    reply.type("application/json").send((document ??= JSON.stringify(app.swagger()))),
  );
}

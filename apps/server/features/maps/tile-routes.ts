import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";

import type { Maps } from "@server/adapters/maps";
import { notFound } from "@server/lib/errors";

const coordinate = z
  .string()
  .regex(/^\d{1,8}$/)
  .transform(Number);
const styleParams = z.object({ scheme: z.enum(["light", "dark"]) });
const tileParams = z.object({ mapId: z.string(), z: coordinate, x: coordinate, y: coordinate });

/** Public, as the Recipient has no account; and outside the rate limit, as one view of a map is dozens of calls. */
const config = { access: "public", unmetered: true } as const;
const documented = (summary: string) => ({ summary, tags: ["map"], security: [] });

export function tileRoutes(fastify: FastifyInstance, { tiles }: Maps): void {
  const typed = fastify.withTypeProvider<ZodTypeProvider>();

  typed.get(
    "/map/styles/:scheme",
    { config, schema: { ...documented("The MapLibre style of the imported map"), params: styleParams } },
    ({ params }, reply) => reply.header("cache-control", "no-cache").send(tiles.style(params.scheme)),
  );

  typed.get(
    "/map/tiles/:mapId/:z/:x/:y",
    { config, schema: { ...documented("A vector tile, or 204 where there is nothing to draw"), params: tileParams } },
    async ({ params }, reply) => {
      if (params.mapId !== tiles.mapId) throw notFound();
      const tile = await tiles.tile(params.z, params.x, params.y);
      reply.header("cache-control", "public, max-age=31536000, immutable");
      if (!tile) return reply.code(204).send();
      return reply.type("application/vnd.mapbox-vector-tile").header("content-encoding", "gzip").send(tile);
    },
  );
}

import type { FastifyInstance } from "fastify";

import { ApiError } from "@server/lib/errors";

export const MAX_JSON_BYTES = 256 * 1024;
export const MAX_JSON_DEPTH = 16;

function isNestedTooDeep(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '"') inString = !inString;
    else if (inString) index += character === "\\" ? 1 : 0;
    else if (character === "]" || character === "}") depth -= 1;
    else if ((character === "[" || character === "{") && ++depth > MAX_JSON_DEPTH) return true;
  }
  return false;
}

export function acceptJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
    // Many clients name the JSON type on calls that have no body.
    if (body === "") return done(null, undefined);
    if (isNestedTooDeep(body)) {
      return done(new ApiError(400, "invalid", `A body can be nested at most ${MAX_JSON_DEPTH} levels deep`));
    }
    return parse(request, body, done);
  });
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, body, done) =>
    done(body.length > 0 ? new ApiError(415, "invalid", "Send the body as application/json") : null, undefined),
  );
}

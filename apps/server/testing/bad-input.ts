/** The part of JSON Schema that the OpenAPI document uses. */
export interface Schema {
  type?: string;
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
  enum?: unknown[];
  format?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

const cursor = (position: unknown): string => Buffer.from(JSON.stringify(position)).toString("base64url");
const NIL = "00000000-0000-0000-0000-000000000000";

const wrongTypes = [undefined, null, true, -1, "", "text", [], [null], {}];
const numbers = [0, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, "NaN", "1e999"];
const texts = [
  "\0",
  "\ud800",
  " ",
  "%_\\",
  "'\"; --",
  "a & | ! (:*",
  "😀".repeat(30),
  "__proto__",
  "\u0301",
  "~~~~~~~~~~",
  "??",
  NIL,
];
const times = [
  "0000-01-01T00:00:00Z",
  "2000-01-01T00:00:00-23:59",
  "2999-12-31T23:59:59.999999999Z",
  "2027-02-30T00:00:00Z",
];
const positions = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, "\0", NIL, ...times];
const cursors = positions.flatMap((at) => [at, [at], [at, NIL], [at, at], [at, at, NIL]].map(cursor));

const around = (limit: number | undefined): number[] => (limit === undefined ? [] : [limit - 1, limit, limit + 1]);

/** Values to send in place of `valid`: of the wrong type, at and past the schema's limits, or with one part so changed. */
export function badValues(schema: Schema, valid: unknown, name = ""): unknown[] {
  if (schema.anyOf?.[0]) return badValues(schema.anyOf[0], valid, name);
  return [...wrongTypes, ...(schema.enum ?? []), ...byType(schema, valid, name)];
}

function byType(schema: Schema, valid: unknown, name: string): unknown[] {
  const { type, properties = {}, items = {}, format, minimum, maximum, maxLength, maxItems = 100 } = schema;
  if (type === "number" || type === "integer") return [...numbers, ...around(minimum), ...around(maximum)];
  if (type === "string") {
    if (name === "cursor") return cursors;
    return format === "date-time"
      ? times
      : [...texts, ...around(maxLength ?? 1000).map((length) => "x".repeat(length))];
  }
  if (Array.isArray(valid) || type === "array") {
    const [first, ...rest] = Array.isArray(valid) ? valid : [];
    const repeated = around(maxItems).map((length) => Array.from({ length }, () => first));
    return [...repeated, ...badValues(items, first).map((bad) => [bad, ...rest])];
  }
  const fields: Record<string, unknown> = typeof valid === "object" ? { ...valid } : {};
  // Where the schema leaves a value open, as it does a ping, the valid one shows its shape.
  const shown = Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, { type: typeof value }]));
  return Object.entries({ ...shown, ...properties }).flatMap(([field, part]) =>
    badValues(part, fields[field], field).map((bad) => ({ ...fields, [field]: bad })),
  );
}

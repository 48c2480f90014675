import { type DestinationStream, type Logger, pino } from "pino";

export type Log = Logger;

/** A database error's other fields quote the failing row. */
function describeError({ name, message, stack, code, cause }: NodeJS.ErrnoException): object {
  return { name, message, code, ...(cause instanceof Error ? { cause: describeError(cause) } : { stack }) };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describeError,
        // A URL can hold a tracking token or an address.
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}

import { type DestinationStream, type Logger, pino } from "pino";

export type Log = Logger;

export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        // A database error's other fields quote the failing row, and a URL can hold a tracking token or an address.
        err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({ name, message, stack, code }),
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}

import { execFile } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { parseArgs, promisify } from "node:util";

import pMap from "p-map";
import * as z from "zod";

import { type Outcome, simulate } from "@server/simulation/simulate";
import { findPostgres } from "@tooling/find-postgres";
import { startPostgres } from "@tooling/postgres";

/** Each seed plays this many on a database of its own, so that it replays alone. */
const DELIVERIES_PER_SEED = 500;
const SEEDS_PER_PROCESS = 5;

const count = z.coerce.number().int().min(1);
const text = { type: "string" } as const;
const { values } = parseArgs({ options: { deliveries: text, seed: text, processes: text, cluster: text } });
const parsed = z
  .object({
    deliveries: count.default(values.seed ? DELIVERIES_PER_SEED : 100_000),
    seed: count.default(1),
    processes: count.default(availableParallelism()),
    // Given only to the processes that this script starts.
    cluster: z.string().optional(),
  })
  .safeParse(values);
if (!parsed.success) {
  console.error(z.prettifyError(parsed.error));
  process.exit(2);
}
const options = parsed.data;

type SeedOutcome = Outcome & { seed: number };

const shares = (total: number, size: number, firstSeed: number): { seed: number; deliveries: number }[] =>
  Array.from({ length: Math.ceil(total / size) }, (_, index) => ({
    seed: firstSeed + (index * size) / DELIVERIES_PER_SEED,
    deliveries: Math.min(size, total - index * size),
  }));

async function playShare(clusterUrl: string | undefined): Promise<void> {
  for (const share of shares(options.deliveries, DELIVERIES_PER_SEED, options.seed)) {
    console.log(JSON.stringify({ seed: share.seed, ...(await simulate({ ...share, clusterUrl })) }));
  }
}

const stopping = new AbortController();

async function playInProcess(cluster: string, share: { seed: number; deliveries: number }): Promise<SeedOutcome[]> {
  const flags = Object.entries({ ...share, cluster }).map(([name, value]) => `--${name}=${value}`);
  const script = [...process.execArgv, fileURLToPath(import.meta.url)];
  const { stdout } = await promisify(execFile)(process.execPath, [...script, ...flags], { signal: stopping.signal });
  return stdout
    .split("\n")
    .filter((line) => line.startsWith("{"))
    .map((line) => JSON.parse(line));
}

async function playAll(): Promise<void> {
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopping.abort());
  // Round trips are most of the work, and cost less over a socket file than over TCP.
  const config = { fsync: "off", full_page_writes: "off", unix_socket_directories: "/tmp" };
  const postgres = findPostgres() ? await startPostgres(config) : undefined;
  const cluster = postgres ? `${postgres.url}?host=${config.unix_socket_directories}` : "";
  if (!postgres) console.log("PostgreSQL is not installed, so this runs on the embedded database, which is slower.");
  const tally: Record<string, number> = {};
  let played = 0;
  let failures = 0;

  async function playAndReport(share: { seed: number; deliveries: number }): Promise<void> {
    for (const { seed, problems, tally: events } of await playInProcess(cluster, share)) {
      for (const [event, times] of Object.entries(events)) tally[event] = (tally[event] ?? 0) + times;
      if (problems.length === 0) continue;
      failures += 1;
      const size = Math.min(DELIVERIES_PER_SEED, options.deliveries - (seed - options.seed) * DELIVERIES_PER_SEED);
      console.log(`Seed ${seed} failed. Replay it: npm run simulate -- --seed ${seed} --deliveries ${size}`);
      for (const problem of problems.slice(0, 10)) console.log(`  ${problem}`);
    }
    played += share.deliveries;
    console.log(`${played} of ${options.deliveries} deliveries, ${Math.round(process.uptime())} s`);
  }

  const all = shares(options.deliveries, DELIVERIES_PER_SEED * SEEDS_PER_PROCESS, options.seed);
  try {
    await pMap(all, playAndReport, { concurrency: options.processes });
  } catch (error) {
    console.error(stopping.signal.aborted ? `Stopped after ${played} deliveries.` : error);
    process.exitCode = 1;
    return;
  } finally {
    stopping.abort();
    await postgres?.stop();
  }
  console.table(tally);
  console.log(failures === 0 ? "Every audit passed, and not one cent is astray." : `${failures} seeds failed.`);
  process.exitCode = failures === 0 ? 0 : 1;
}

await (options.cluster === undefined ? playAll() : playShare(options.cluster || undefined));

import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import pg from "pg";

import { findPostgres } from "./find-postgres";
import { freePort } from "./free-port";

const run = promisify(execFile);

/** PostgreSQL refuses to run as root. */
async function owner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string): Promise<number> => Number((await run("id", [flag, "postgres"])).stdout);
  return { uid: await id("-u"), gid: await id("-g") };
}

export interface Postgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  crashAndRestart(whileDown?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** A throwaway cluster on loopback. `config` takes server settings, such as `{ fsync: "off" }`. */
export async function startPostgres(config: Record<string, string> = {}): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed");
  const folder = await mkdtemp(join(tmpdir(), "tagalong-postgres-"));
  const user = await owner();
  if (user) await chown(folder, user.uid, user.gid);
  const exec = (program: string, ...flags: string[]) =>
    run(join(programs, program), ["-D", folder, ...flags], { ...user, cwd: folder });

  const port = await freePort();
  const settings = {
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: folder,
    max_connections: 300,
    ...config,
  };
  const options = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => exec("pg_ctl", "-w", "-l", join(folder, "log"), "-o", options.join(" "), "start");
  const halt = () => exec("pg_ctl", "-w", "-m", "immediate", "stop");

  await exec("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async crashAndRestart(whileDown) {
      await halt();
      await whileDown?.();
      await start();
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true });
    },
  };
}

async function execute(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database in the cluster. */
export async function createDatabase(clusterUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `tagalong_${randomUUID().replaceAll("-", "")}`;
  await execute(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => execute(clusterUrl, `drop database ${name} with (force)`) };
}

#!/usr/bin/env node
import { program } from "commander";

import { SetupError } from "@server/lib/errors";
import { readSettings } from "@server/settings";

import { serve } from "./serve";

program.name("tagalong").description("A peer-to-peer local delivery marketplace");
program
  .command("serve")
  .description("serve the API and the web app")
  .action(() => serve(readSettings(process.env)));

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
});

import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

import { layDistricts } from "./districts";
import { layDowntown } from "./downtown";
import { layMainRoads } from "./main-roads";
import { Survey } from "./survey";

const survey = new Survey();
layMainRoads(survey);
layDowntown(survey);
layDistricts(survey);

const output = fileURLToPath(new URL("../../apps/server/assets/sample-town.osm.pbf", import.meta.url));
const format = ["--input-format", "opl", "--output-format", "pbf,add_metadata=false"];
execFileSync("osmium", ["cat", "-", ...format, "--generator", "tagalong", "--overwrite", "--output", output], {
  input: survey.toOpl(),
});
console.log(`Wrote ${output}`);

import fs from "node:fs/promises";
import path from "node:path";

import { format } from "prettier";

import { FIXTURE_DIRECTORY, listFixtures } from "./nativeSuite";

async function writeFixtures(): Promise<void> {
  for (const [fileName, json] of listFixtures()) {
    const text = await format(json, { parser: "json" });
    await fs.writeFile(path.join(FIXTURE_DIRECTORY, fileName), text);
    console.log(`Wrote ${fileName}`);
  }
}

void writeFixtures();

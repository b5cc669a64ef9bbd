import fs from "node:fs";
import path from "node:path";

import { findSyntaxErrors, listNativeSources } from "./syntaxCheck";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const SOURCE_PATHS = ["dev", "modules", "plugins"]
  .flatMap((name) => listNativeSources(path.join(REPOSITORY_ROOT, name)))
  .map((sourcePath) => path.relative(REPOSITORY_ROOT, sourcePath));

test.each(SOURCE_PATHS)("%s has no syntax error", (sourcePath) => {
  const source = fs.readFileSync(
    path.join(REPOSITORY_ROOT, sourcePath),
    "utf8",
  );
  expect(findSyntaxErrors(sourcePath, source)).toEqual([]);
});

test.each([
  ["Broken.swift", "func run() { print(1 }"],
  ["Broken.swift", "struct Bridge { let id: String"],
  ["Broken.kt", "fun run() { println(1 }"],
  ["Broken.kt", "class Bridge { val id: String"],
])("a missing delimiter is reported in %s: %s", (fileName, source) => {
  expect(findSyntaxErrors(fileName, source)).not.toEqual([]);
});

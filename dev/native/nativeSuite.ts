import fs from "node:fs";
import path from "node:path";

export const FIXTURE_DIRECTORY = path.join(__dirname, "fixtures");
const SUITE_DIRECTORY = path.join(__dirname, "suites");

/**
 * One test program. It receives `FIXTURE_DIRECTORY` as its only argument, and
 * exits with a non-zero status when a test fails.
 */
export type NativeSuite = {
  language: "swift" | "kotlin";
  /** Absolute paths of the code under test and of the tests. */
  sourcePaths: string[];
  /** The TypeScript results that the program must reproduce, by file name. */
  buildFixtures?: () => Record<string, unknown>;
};

/** The `SUITE` that each file in `suites/` exports. */
export function loadSuites(): (NativeSuite & { name: string })[] {
  return fs.readdirSync(SUITE_DIRECTORY).map((fileName) => ({
    name: path.parse(fileName).name,
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the files are listed at run time
    ...require(path.join(SUITE_DIRECTORY, fileName)).SUITE,
  }));
}

/** Each fixture's file name and JSON text. */
export function listFixtures(): [string, string][] {
  return loadSuites()
    .flatMap(({ buildFixtures }) => Object.entries(buildFixtures?.() ?? {}))
    .map(([fileName, value]) => [fileName, JSON.stringify(value)]);
}

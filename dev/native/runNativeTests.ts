import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { FIXTURE_DIRECTORY, loadSuites, type NativeSuite } from "./nativeSuite";

type Command = [executable: string, ...commandArguments: string[]];

/** The commands that compile `suite` into `outputDirectory` and run it. */
function listCommands(
  { language, sourcePaths }: NativeSuite,
  outputDirectory: string,
): Command[] {
  if (language === "kotlin") {
    const jarPath = path.join(outputDirectory, "tests.jar");
    return [
      ["kotlinc", "-Werror", ...sourcePaths, "-include-runtime", "-d", jarPath],
      ["java", "-jar", jarPath, FIXTURE_DIRECTORY],
    ];
  }
  const executablePath = path.join(outputDirectory, "tests");
  const options = [
    "-swift-version",
    "5",
    "-warnings-as-errors",
    "-parse-as-library",
  ];
  return [
    ["swiftc", ...options, ...sourcePaths, "-o", executablePath],
    [executablePath, FIXTURE_DIRECTORY],
  ];
}

/** Returns whether the command succeeded. */
function runCommand([executable, ...commandArguments]: Command): boolean {
  const { error, status } = spawnSync(executable, commandArguments, {
    stdio: "inherit",
  });
  if (error)
    console.error(
      `Could not run ${executable}; it must be on PATH. ${error.message}`,
    );
  return status === 0;
}

function runSuite(suite: NativeSuite): boolean {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), "bascule-native-"),
  );
  try {
    return listCommands(suite, outputDirectory).every(runCommand);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

// An optional argument selects the suites whose name contains it.
const nameFilter = process.argv[2] ?? "";
const suites = loadSuites().filter(({ name }) => name.includes(nameFilter));
if (suites.length === 0)
  throw new Error(`No suite name contains "${nameFilter}"`);
for (const suite of suites) {
  const hasPassed = runSuite(suite);
  console.log(`${hasPassed ? "PASS" : "FAIL"} ${suite.name}`);
  if (!hasPassed) process.exitCode = 1;
}

import path from "node:path";

import execa, { type ExecaChildProcess, type Options } from "execa";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
export const DEV_DIRECTORY = __dirname;

/** Runs the Expo CLI without contacting Expo's services. */
export function runExpo(
  commandArguments: string[],
  options: Omit<Options, "env"> & { env: Record<string, string> },
): ExecaChildProcess {
  return execa("expo", commandArguments, {
    preferLocal: true,
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...options.env,
    },
  });
}

import { spawn } from "node:child_process";
import path from "node:path";

import { createServerProbe, type ServerProbe } from "./serverProbe";
import { waitUntil } from "./waitUntil";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");
const LISTENING_MESSAGE = /Server listening at (http:[^"]+)/;

export type SpawnedServer = {
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Resolves with the exit code, or null when a signal ended the process. */
  exited: Promise<number | null>;
  sendSignal(signal: NodeJS.Signals): void;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
};

export type ServerProcess = SpawnedServer & ServerProbe;

/** Runs the production entry point, on the real clock, with `environment` only. */
export function spawnServer(
  environment: Record<string, string>,
): SpawnedServer {
  const child = spawn(process.execPath, ["--import", "tsx", "main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: "production", PATH: process.env.PATH, ...environment },
  });
  let output = "";
  child.stdout.on("data", (data) => (output += data));
  child.stderr.on("data", (data) => (output += data));
  const exited = new Promise<number | null>((resolve) =>
    child.on("close", resolve),
  );
  return {
    getOutput: () => output,
    exited,
    sendSignal: (signal) => void child.kill(signal),
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}

/** Resolves when the spawned server listens. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const server = spawnServer(environment);
  try {
    const url = await waitUntil(
      () => LISTENING_MESSAGE.exec(server.getOutput())?.[1],
    );
    return { ...server, ...createServerProbe(url) };
  } catch (error) {
    await server.kill();
    throw new Error(`The server did not start:\n${server.getOutput()}`, {
      cause: error,
    });
  }
}

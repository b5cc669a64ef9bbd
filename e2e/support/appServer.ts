import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import fastifyStatic from "@fastify/static";
import Fastify from "fastify";

import { DEV_DIRECTORY, runExpo } from "../../dev/expoCommand";

export type AppServer = { url: string; stop: () => Promise<void> };

/**
 * Builds the dev entry for the browser and serves it. With `E2E_APP_URL` set to
 * a running Metro server, that server is used and nothing is built.
 */
export async function startAppServer(): Promise<AppServer> {
  const runningUrl = process.env.E2E_APP_URL;
  if (runningUrl) return { url: runningUrl, stop: async () => {} };

  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), "bascule-web-"));
  await runExpo(
    [
      "export",
      "--platform",
      "web",
      "--no-minify",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: DEV_DIRECTORY,
      env: { NODE_ENV: "production" },
    },
  );
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: outputDirectory });
  app.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    async stop() {
      await app.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

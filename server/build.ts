import { buildSync } from "esbuild";

import { dependencies } from "./package.json";

// domain/ is published as TypeScript, so it is inlined. Every other dependency
// stays in node_modules, where graphile-worker and pino find their own files.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: {
    main: "main.ts",
    checkFeed: "seaway/checkFeed.ts",
    reportAccuracy: "accuracy/reportAccuracy.ts",
  },
  outdir: "dist",
  bundle: true,
  external: Object.keys(dependencies).filter(
    (name) => name !== "@bascule/domain",
  ),
  platform: "node",
  target: "node20",
  sourcemap: true,
  tsconfig: "tsconfig.json",
  logLevel: "info",
});

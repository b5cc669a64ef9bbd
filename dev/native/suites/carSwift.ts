import path from "node:path";

import { listCarPlayCoreSources } from "@/plugins/car/carSources";

import { buildCarFixtures } from "../carFixtures";
import type { NativeSuite } from "../nativeSuite";

export const SUITE: NativeSuite = {
  language: "swift",
  sourcePaths: [
    ...listCarPlayCoreSources(),
    ...["TestSupport", "CarTests"].map((name) =>
      path.join(__dirname, `../swift/${name}.swift`),
    ),
  ],
  buildFixtures: buildCarFixtures,
};

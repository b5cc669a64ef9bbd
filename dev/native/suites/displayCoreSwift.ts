import path from "node:path";

import { listDisplayCoreSources } from "@/plugins/widgets/displayCoreSources";

import { buildDisplayFixtures } from "../displayFixtures";
import type { NativeSuite } from "../nativeSuite";

const TEST_FILE_NAMES = [
  "TestSupport",
  "DisplayCoreTests",
  "DisplayQueryTests",
  "WidgetSourceTests",
  "RequestTests",
];

export const SUITE: NativeSuite = {
  language: "swift",
  sourcePaths: [
    ...listDisplayCoreSources(),
    ...TEST_FILE_NAMES.map((name) =>
      path.join(__dirname, `../swift/${name}.swift`),
    ),
  ],
  buildFixtures: buildDisplayFixtures,
};

import path from "node:path";

import {
  listAndroidAutoCoreSources,
  listKotlinSources,
} from "@/plugins/car/carSources";

import type { NativeSuite } from "../nativeSuite";

/** It reads the fixtures of the Swift suites. */
export const SUITE: NativeSuite = {
  language: "kotlin",
  sourcePaths: [
    ...listAndroidAutoCoreSources(),
    ...listKotlinSources(path.join(__dirname, "../kotlin/car")),
    ...listKotlinSources(path.join(__dirname, "../kotlin/support")),
  ],
};

import path from "node:path";

import { listKotlinSources } from "@/plugins/car/carSources";

import type { NativeSuite } from "../nativeSuite";

const SOURCE_DIRECTORIES = [
  "modules/displayStore/android/src/main/java/expo/modules/displaystore/core",
  "modules/ongoingNotification/android/src/main/java/expo/modules/ongoingnotification/core",
  "dev/native/kotlin/background",
  "dev/native/kotlin/support",
];

/** The rules of the ongoing notification and of the widget's alarm. */
export const SUITE: NativeSuite = {
  language: "kotlin",
  sourcePaths: SOURCE_DIRECTORIES.flatMap((directory) =>
    listKotlinSources(path.join(__dirname, "../../..", directory)),
  ),
};

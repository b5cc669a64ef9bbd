import fs from "node:fs";
import path from "node:path";

import {
  listDisplayCoreSources,
  listSwiftSources,
} from "../widgets/displayCoreSources";

export const ANDROID_AUTO_DIRECTORY = path.join(
  __dirname,
  "../../modules/androidAuto",
);

/** The absolute paths of the Kotlin files directly in `directory`. */
export function listKotlinSources(directory: string): string[] {
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".kt"))
    .map((fileName) => path.join(directory, fileName));
}

/** The Kotlin that decides what Android Auto shows. It imports no Android class. */
export function listAndroidAutoCoreSources(): string[] {
  return listKotlinSources(path.join(ANDROID_AUTO_DIRECTORY, "core"));
}

/** The Foundation-only Swift that decides what CarPlay shows. */
export function listCarPlayCoreSources(): string[] {
  return [
    ...listDisplayCoreSources().filter(
      (sourcePath) => !path.basename(sourcePath).startsWith("Widget"),
    ),
    ...listSwiftSources("carCore"),
  ];
}

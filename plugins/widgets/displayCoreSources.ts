import fs from "node:fs";
import path from "node:path";

const MODULES_DIRECTORY = path.join(__dirname, "../../modules");

/** The absolute paths of the Swift files in `modules/<directoryName>`. */
export function listSwiftSources(directoryName: string): string[] {
  const directory = path.join(MODULES_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".swift"))
    .map((fileName) => path.join(directory, fileName));
}

/** The Foundation-only Swift that reads, fetches and queries the display document. */
export function listDisplayCoreSources(): string[] {
  return [
    path.join(MODULES_DIRECTORY, "displayStore/ios/DisplayFiles.swift"),
    ...listSwiftSources("displayCore"),
  ];
}

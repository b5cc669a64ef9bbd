import fs from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

const LANGUAGES_BY_EXTENSION: Record<string, string> = {
  ".swift": "swift",
  ".kt": "kotlin",
};

registerDynamicLanguage({ kotlin, swift });

/** The absolute path of every Swift and Kotlin file under `directory`. */
export function listNativeSources(directory: string): string[] {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory())
      return entry.name === "node_modules" ? [] : listNativeSources(entryPath);
    return path.extname(entry.name) in LANGUAGES_BY_EXTENSION
      ? [entryPath]
      : [];
  });
}

function listInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a zero-width leaf.
  const isMissingToken = node.isLeaf() && node.text() === "";
  if (node.kind() === "ERROR" || isMissingToken) return [node];
  return node.children().flatMap(listInvalidNodes);
}

/** Parses `source` in the language of `fileName`. This checks no name and no type. */
export function findSyntaxErrors(fileName: string, source: string): string[] {
  const language = LANGUAGES_BY_EXTENSION[path.extname(fileName)];
  if (!language)
    throw new Error(`fileName "${fileName}" is neither Swift nor Kotlin`);
  return listInvalidNodes(parse(language, source).root()).map(
    (node) =>
      `${fileName}:${node.range().start.line + 1}: ${node.kind()} ${node.text()}`,
  );
}

export type AnchoredEdit = { anchor: string; replacement: string };

/**
 * Applies `edit` to the `contents` of a generated file. It throws unless the
 * anchor occurs exactly once, so that a changed template stops the prebuild.
 */
export function applyAnchoredEdit(
  contents: string,
  { anchor, replacement }: AnchoredEdit,
  filePath: string,
): string {
  const parts = contents.split(anchor);
  if (parts.length !== 2) {
    throw new Error(
      `Expected 1 occurrence of anchor ${JSON.stringify(anchor)} in ${filePath}, found ${parts.length - 1}`,
    );
  }
  return parts.join(replacement);
}

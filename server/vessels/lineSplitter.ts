/** A sentence has at most 82 characters; the rest allows for a tag block. */
export const MAX_LINE_LENGTH = 512;

/**
 * Returns a function that splits consecutive chunks of a stream into lines.
 * A line over `MAX_LINE_LENGTH` is returned as null, and is never buffered.
 */
export function createLineSplitter(): (chunk: string) => (string | null)[] {
  let partialLine = "";

  return function splitChunk(chunk) {
    const lines = (partialLine + chunk).split("\n");
    // One excess character is enough to reject the line when it ends.
    partialLine = (lines.pop() ?? "").slice(0, MAX_LINE_LENGTH + 1);
    return lines.map((line) => (line.length > MAX_LINE_LENGTH ? null : line));
  };
}

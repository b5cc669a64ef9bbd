import { createLineSplitter, MAX_LINE_LENGTH } from "./lineSplitter";

test("joins a line that arrives in two chunks", () => {
  const splitChunk = createLineSplitter();
  expect([splitChunk("a\nb"), splitChunk("c\n")]).toEqual([["a"], ["bc"]]);
});

test("accepts a line of the maximum length", () => {
  const line = "x".repeat(MAX_LINE_LENGTH);
  expect(createLineSplitter()(`${line}\n`)).toEqual([line]);
});

test("rejects a longer line once, and reads the next", () => {
  const splitChunk = createLineSplitter();
  splitChunk("x".repeat(MAX_LINE_LENGTH + 1));
  expect(splitChunk("\nnext\n")).toEqual([null, "next"]);
});

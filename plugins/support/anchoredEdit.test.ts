import { applyAnchoredEdit } from "./anchoredEdit";

const EDIT = { anchor: "Widget()", replacement: "$& Control()" };

test("a single anchor is replaced by the literal replacement", () => {
  expect(applyAnchoredEdit("{ Widget() }", EDIT, "index.swift")).toBe(
    "{ $& Control() }",
  );
});

test("a missing anchor throws", () => {
  expect(() => applyAnchoredEdit("{}", EDIT, "index.swift")).toThrow(
    "in index.swift, found 0",
  );
});

test("a repeated anchor throws", () => {
  expect(() =>
    applyAnchoredEdit("Widget() Widget()", EDIT, "index.swift"),
  ).toThrow("found 2");
});

export type CssStyle = Record<string, string | number | undefined>;

/** An element under construction, with the sizing behaviour of its SwiftUI view. */
export type HtmlBox = {
  style: CssStyle;
  innerHtml: string;
  /** Whether the view takes all the width or height that its parent offers. */
  fillsWidth: boolean;
  fillsHeight: boolean;
};

export type Axis = "row" | "column";

export function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

export function toPixels(value: unknown): string | undefined {
  return typeof value === "number" ? `${value}px` : undefined;
}

export function createBox(box: Partial<HtmlBox>): HtmlBox {
  return {
    style: {},
    innerHtml: "",
    fillsWidth: false,
    fillsHeight: false,
    ...box,
  };
}

/** The HTML of `box` as a child of a flex container whose main axis is `axis`. */
export function renderBox(box: HtmlBox, axis: Axis): string {
  const [fillsMainAxis, fillsCrossAxis] =
    axis === "row"
      ? [box.fillsWidth, box.fillsHeight]
      : [box.fillsHeight, box.fillsWidth];
  const style: CssStyle = {
    "min-width": 0,
    "max-width": "100%",
    "flex-grow": fillsMainAxis ? 1 : undefined,
    "align-self": fillsCrossAxis ? "stretch" : undefined,
    ...box.style,
  };
  const declarations = Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${value}`);
  return `<div style="${escapeHtml(declarations.join(";"))}">${box.innerHtml}</div>`;
}

/** Puts `box` inside a new element, as most SwiftUI modifiers do. */
export function wrapBox(box: HtmlBox, style: CssStyle): HtmlBox {
  return {
    ...box,
    style: {
      display: "flex",
      "align-items": "center",
      "flex-shrink": box.style["flex-shrink"],
      ...style,
    },
    innerHtml: renderBox(box, "row"),
  };
}

/** The flexbox alignments of a SwiftUI `Alignment`, such as "topLeading". */
export function getFlexAlignment(alignment: unknown): {
  horizontal: string;
  vertical: string;
} {
  const name = String(alignment).toLowerCase();
  const selectEdge = (start: string, end: string) => {
    if (name.includes(start)) return "flex-start";
    return name.includes(end) ? "flex-end" : "center";
  };
  return {
    horizontal: selectEdge("leading", "trailing"),
    vertical: name.includes("baseline")
      ? "baseline"
      : selectEdge("top", "bottom"),
  };
}

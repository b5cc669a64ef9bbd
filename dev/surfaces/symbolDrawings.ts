/** Our own 24-point drawings, in place of the SF Symbols that the layouts name. */
type SymbolDrawing = { kind: "disc" | "line" | "solid"; path: string };

const DRAWINGS: Record<string, SymbolDrawing> = {
  "checkmark.circle.fill": { kind: "disc", path: "M7.3 12.4l3.3 3.3 6-7" },
  "clock.fill": { kind: "disc", path: "M12 6v6.5H7.6" },
  "minus.circle.fill": { kind: "disc", path: "M7 12h10" },
  "questionmark.circle.fill": {
    kind: "disc",
    path: "M9.2 9.3a2.8 2.7 0 1 1 4.3 2.3c-1 .6-1.5 1-1.5 2M12 17.2v.1",
  },
  "ferry.fill": {
    kind: "solid",
    path: "M10 3h4v3h4v5.5l-6-2-6 2V6h4zM3 14l9-3 9 3-2.5 5h-13zM2 20.5h20V22H2z",
  },
  "location.fill": { kind: "solid", path: "M21 3l-8 18-2-8-8-2z" },
  "location.slash": { kind: "line", path: "M21 3l-8 18-2-8-8-2zM4 4l16 16" },
  "road.lanes": {
    kind: "line",
    path: "M7 4L3 20M17 4l4 16M12 4v2.5M12 10v3M12 17v3",
  },
  map: {
    kind: "line",
    path: "M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14",
  },
  star: {
    kind: "line",
    path: "M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z",
  },
  "arrow.clockwise": {
    kind: "line",
    path: "M19 13a7 7 0 1 1-7-7h3M12.5 2.5L16 6l-3.5 3.5",
  },
};

const UNDRAWN_SYMBOL: SymbolDrawing = { kind: "line", path: "M5 5h14v14H5z" };
const STROKE = `fill="none" stroke-width="2.1" stroke-linecap="round" stroke-linejoin="round"`;

function drawShape({ kind, path }: SymbolDrawing, maskId: string): string {
  switch (kind) {
    case "solid":
      return `<path d="${path}" fill="currentColor"/>`;
    case "line":
      return `<path d="${path}" stroke="currentColor" ${STROKE}/>`;
    case "disc":
      return (
        `<mask id="${maskId}"><rect width="24" height="24" fill="#fff"/><path d="${path}" stroke="#000" ${STROKE}/></mask>` +
        `<circle cx="12" cy="12" r="12" fill="currentColor" mask="url(#${maskId})"/>`
      );
  }
}

/** An inline SVG, 1 em wide, in the current text colour. */
export function drawSymbol(systemName: string): string {
  const maskId = `symbol-${systemName.replace(/\W/g, "-")}`;
  const shape = drawShape(DRAWINGS[systemName] ?? UNDRAWN_SYMBOL, maskId);
  return `<svg viewBox="0 0 24 24" width="1em" height="1em" style="flex:none;margin:.08em">${shape}</svg>`;
}

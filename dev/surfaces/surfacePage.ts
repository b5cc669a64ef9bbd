import fs from "node:fs";

import { escapeHtml } from "./htmlBox";
import type { LayoutNode } from "./layoutNode";
import { getSurfaceBackground } from "./modifierHtml";
import { renderNodeHtml, type RenderOptions } from "./nodeHtml";

const FONT_FACES = {
  400: "400Regular",
  500: "500Medium",
  600: "600SemiBold",
  700: "700Bold",
};

const LAYOUT_NOTICE =
  "Approximation: the real layouts, run in the widget extension’s JavaScript runtime and drawn as HTML. " +
  "A phone uses SwiftUI, its own typeface and its own symbols.";

const PAGE_CSS = `
body { margin: 0; padding: 24px; background: #DDE3E3; color: #11181C; font: 15px Inter, sans-serif }
h1 { margin: 0; font-size: 22px }
h2 { margin: 24px 0 8px; font-size: 15px }
.surface-notice { margin: 4px 0 0; color: #465153; font-size: 13px }
.surface-grid { display: flex; flex-wrap: wrap; gap: 12px 20px; align-items: flex-start }
.surface-figure { margin: 0 }
.surface-figure > figcaption { margin: 0 0 6px 4px; color: #465153; font-size: 12px; font-weight: 600 }
.surface { display: flex; align-items: center; justify-content: center; overflow: hidden;
  font-size: 17px; line-height: 1.2; letter-spacing: -0.02em }
.surface, .surface * { box-sizing: border-box }
.surface-text { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: var(--line-limit);
  overflow: hidden; white-space: preserve var(--word-wrap, wrap) }
.surface-text[data-truncated] { outline: 1px dashed #F0F }`;

/** Applies `minimumScaleFactor`, which CSS lacks, and marks the text that is still cut. */
const FIT_TEXT_SCRIPT = `
document.fonts.ready.then(() => {
  for (const text of document.querySelectorAll(".surface-text")) {
    const isCut = () => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4;
    const minimumScale = Number(getComputedStyle(text).getPropertyValue("--minimum-scale") || 1);
    for (let percent = 98; isCut() && percent >= minimumScale * 100; percent -= 2) {
      text.style.fontSize = percent + "%";
    }
    text.toggleAttribute("data-truncated", isCut());
  }
  document.body.dataset.fitted = "true";
});`;

function renderFontFaces(): string {
  return Object.entries(FONT_FACES)
    .map(([weight, name]) => {
      const fontPath = require.resolve(
        `@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
      );
      const source = `url(data:font/ttf;base64,${fs.readFileSync(fontPath, "base64")})`;
      return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
    })
    .join("\n");
}

/** The area that the system gives a layout, in points. */
export type SurfaceFrame = {
  width: number;
  /** Omitted when the content decides the height. */
  height?: number;
  cornerRadius: number;
  /** The content margin that the system adds. */
  padding?: number;
  /** Replaces the background that the layout asks for. */
  background?: string;
  /** The colour of text that sets none. */
  color?: string;
};

/** Draws the system's container around `innerHtml`. */
export function renderSurfaceFrame(
  innerHtml: string,
  frame: SurfaceFrame,
): string {
  const {
    width,
    height,
    cornerRadius,
    padding = 0,
    background = "#000",
    color = "#FFF",
  } = frame;
  const size = `width:${width}px;height:${height === undefined ? "auto" : `${height}px`}`;
  const style = `${size};padding:${padding}px;border-radius:${cornerRadius}px;background:${background};color:${color}`;
  return `<div class="surface" style="${escapeHtml(style)}">${innerHtml}</div>`;
}

/** Draws the root `node` of a layout in its container. */
export function renderSurface(
  node: LayoutNode,
  frame: SurfaceFrame,
  options: RenderOptions,
): string {
  const background =
    frame.background ?? getSurfaceBackground(node.props.modifiers ?? []);
  return renderSurfaceFrame(renderNodeHtml(node, options), {
    ...frame,
    background,
  });
}

export function renderFigure(caption: string, innerHtml: string): string {
  return `<figure class="surface-figure"><figcaption>${escapeHtml(caption)}</figcaption>${innerHtml}</figure>`;
}

/** A heading above a wrapping row of `figures`. */
export function renderSection(heading: string, figures: string[]): string {
  return `<h2>${escapeHtml(heading)}</h2><div class="surface-grid">${figures.join("")}</div>`;
}

/**
 * A self-contained HTML document, labelled as an approximation. Once the body
 * has `data-fitted`, each text that does not fit has `data-truncated`.
 */
export function renderSurfacePage(
  title: string,
  bodyHtml: string,
  notice = LAYOUT_NOTICE,
): string {
  return `<!doctype html>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${renderFontFaces()}${PAGE_CSS}</style>
<h1>${escapeHtml(title)}</h1>
<p class="surface-notice">${notice}</p>
${bodyHtml}
<script>${FIT_TEXT_SCRIPT}</script>`;
}

import { load, type CheerioAPI } from "cheerio";

import type { BridgeBlock, PageText } from "./pageText";

type Selection = ReturnType<ReturnType<CheerioAPI["root"]>["find"]>;

type LayoutSelectors = Record<"block" | "name" | "status" | "details", string>;

// Ids repeat in the table layout. The `i` flag ignores the case of a value.
const LAYOUT_SELECTORS: Record<PageText["layout"], LayoutSelectors> = {
  table: {
    block: "table[id=grey_box i]",
    name: "span[class~=lgtextblack i]",
    status: "span[id=status i]",
    details: "span[class~=lgtextblack10 i]",
  },
  card: {
    block: "div[class~=bridge-item i]",
    name: "h3",
    status: "h1[class~=status-title i]",
    details: "[class~=item-data i]",
  },
};
const CARD_LAYOUT_MARKER = "div[class~=new-bridgestatus-container i]";
const NOTICE_SELECTOR = "div[class~=closuretext i]";

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

function listTexts(selection: Selection): string[] {
  return selection
    .toArray()
    .map((_, index) => collapseWhitespace(selection.eq(index).text()));
}

function extractBlock(
  block: Selection,
  selectors: LayoutSelectors,
): BridgeBlock {
  return {
    name: listTexts(block.find(selectors.name))[0] ?? "",
    statusText: listTexts(block.find(selectors.status)).join(" ").trim(),
    detailTexts: listTexts(block.find(selectors.details)),
    fullText: collapseWhitespace(block.text()),
  };
}

/**
 * An HTML parser closes open elements at the end of its input, so a page that
 * is cut inside "Available (Raising Soon)" would read as "Available".
 */
function assertDocumentEnds(document: CheerioAPI): void {
  const hasEndTag = document("html, body")
    .toArray()
    .some((element) => element.sourceCodeLocation?.endTag !== undefined);
  if (!hasEndTag) {
    throw new Error("The page is truncated: it has no </body> or </html> tag");
  }
}

/** Detects the layout from `html`, because a region can change its layout. */
export function extractPageText(html: string): PageText {
  const document = load(html, { sourceCodeLocationInfo: true });
  assertDocumentEnds(document);
  document("br").replaceWith(" ");

  const layout = document(CARD_LAYOUT_MARKER).length > 0 ? "card" : "table";
  const selectors = LAYOUT_SELECTORS[layout];
  // A block that contains another one would take its neighbour's status.
  const blocks = document.root().find(selectors.block);
  return {
    layout,
    blocks: blocks
      .not(`:has(${selectors.block})`)
      .toArray()
      .map((element) => extractBlock(document(element), selectors)),
    noticeTexts: listTexts(document.root().find(NOTICE_SELECTOR)),
  };
}

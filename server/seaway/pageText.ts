/** The text of one bridge's block, before it is interpreted. */
export type BridgeBlock = {
  name: string;
  statusText: string;
  /** The lines that can announce an arrival or a maintenance interval. */
  detailTexts: string[];
  fullText: string;
};

/** What the two page layouts have in common. */
export type PageText = {
  layout: "table" | "card";
  blocks: BridgeBlock[];
  /** Maintenance notices that stand outside the blocks and name a bridge. */
  noticeTexts: string[];
};

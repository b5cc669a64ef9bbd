import type { Region } from "../schemas/bridge";

export type CatalogRegion = Region & {
  /** The region's status page, relative to the Seaway's base URL. */
  upstreamPath: string;
};

export const CATALOG_REGIONS: CatalogRegion[] = [
  {
    id: "st-catharines",
    order: 1,
    names: {
      en: "St. Catharines / Welland Canal",
      fr: "St. Catharines / canal Welland",
      es: "St. Catharines / canal de Welland",
    },
    upstreamPath: "detailsnai?key=BridgeSCT",
  },
  {
    id: "port-colborne",
    order: 2,
    names: { en: "Port Colborne", fr: "Port Colborne", es: "Port Colborne" },
    upstreamPath: "detailsnai?key=BridgePC",
  },
  {
    id: "montreal-south-shore",
    order: 3,
    names: {
      en: "Montréal South Shore",
      fr: "Rive-Sud de Montréal",
      es: "Orilla Sur de Montreal",
    },
    upstreamPath: "detailsmai?key=BridgeM",
  },
  {
    id: "beauharnois",
    order: 4,
    names: { en: "Beauharnois", fr: "Beauharnois", es: "Beauharnois" },
    upstreamPath: "detailsmai2?key=BridgeSBS",
  },
  {
    id: "kahnawake",
    order: 5,
    names: { en: "Kahnawake", fr: "Kahnawake", es: "Kahnawake" },
    upstreamPath: "detailsmai?key=BridgeK",
  },
];

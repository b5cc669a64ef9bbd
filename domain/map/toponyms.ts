import type { Coordinates, Localized } from "../schemas/common";

export type Toponym = Coordinates & {
  kind: "town" | "water";
  names: Localized<string>;
  /** The range of zoom levels at which the name is shown. */
  zoomRange: [number, number];
};

/** A name, a latitude, a longitude and the zoom from which it is shown. */
type TownRow = [string, number, number, number];

/** Approximate centres, the most important first. */
const TOWNS: TownRow[] = [
  ["Toronto", 43.7, -79.4, 0],
  ["Montréal", 45.51, -73.6, 6.5],
  ["Ottawa", 45.4, -75.7, 0],
  ["Buffalo", 42.89, -78.85, 0],
  ["Kingston", 44.26, -76.5, 0],
  ["Rochester", 43.15, -77.61, 0],
  ["Québec", 46.81, -71.25, 0],
  ["Albany", 42.65, -73.77, 0],
  ["Syracuse", 43.05, -76.15, 5.5],
  ["Hamilton", 43.24, -79.87, 6],
  ["Cornwall", 45.04, -74.74, 6],
  ["St. Catharines", 43.172, -79.268, 7.5],
  ["Niagara Falls", 43.095, -79.105, 7.5],
  ["Laval", 45.58, -73.73, 7.5],
  ["Valleyfield", 45.258, -74.125, 7.5],
  ["Longueuil", 45.53, -73.48, 8],
  ["Welland", 42.992, -79.258, 8],
  ["Port Colborne", 42.892, -79.262, 8],
  ["Châteauguay", 45.355, -73.735, 8],
  ["Vaudreuil-Dorion", 45.39, -74.05, 8],
  ["Beauharnois", 45.305, -73.872, 8],
  ["Fort Erie", 42.915, -78.96, 8.5],
  ["Niagara-on-the-Lake", 43.24, -79.09, 8.5],
  ["Brossard", 45.455, -73.46, 9],
  ["Thorold", 43.122, -79.214, 9.5],
  ["Fonthill", 43.045, -79.287, 9.5],
  ["Pointe-Claire", 45.46, -73.81, 9.5],
  ["La Prairie", 45.41, -73.485, 9.5],
  ["LaSalle", 45.436, -73.62, 10],
  ["Kahnawake", 45.402, -73.68, 10],
  ["Saint-Lambert", 45.498, -73.498, 10.5],
  ["Sainte-Catherine", 45.398, -73.575, 10.5],
  ["Saint-Louis-de-Gonzague", 45.208, -73.99, 10.5],
  ["Port Weller", 43.222, -79.228, 11.5],
  ["Allanburg", 43.073, -79.198, 11.5],
];

const WATERS: Omit<Toponym, "kind">[] = [
  {
    names: { en: "Lake Ontario", fr: "Lac Ontario", es: "Lago Ontario" },
    lat: 43.68,
    lng: -77.7,
    zoomRange: [0, 8],
  },
  {
    names: { en: "Lake Ontario", fr: "Lac Ontario", es: "Lago Ontario" },
    lat: 43.245,
    lng: -79.3,
    zoomRange: [8, Infinity],
  },
  {
    names: { en: "Lake Erie", fr: "Lac Érié", es: "Lago Erie" },
    lat: 42.4,
    lng: -80.1,
    zoomRange: [5.5, 8],
  },
  {
    names: { en: "Lake Erie", fr: "Lac Érié", es: "Lago Erie" },
    lat: 42.852,
    lng: -79.27,
    zoomRange: [8, Infinity],
  },
  {
    names: { en: "Lake St. Louis", fr: "Lac Saint-Louis", es: "Lago San Luis" },
    lat: 45.398,
    lng: -73.81,
    zoomRange: [9, Infinity],
  },
  {
    names: { en: "St. Lawrence", fr: "Saint-Laurent", es: "San Lorenzo" },
    lat: 45.432,
    lng: -73.54,
    zoomRange: [10, Infinity],
  },
];

const TOPONYMS: Toponym[] = [
  ...TOWNS.map(([name, lat, lng, minZoom]): Toponym => ({
    kind: "town",
    names: { en: name, fr: name, es: name },
    lat,
    lng,
    zoomRange: [minZoom, Infinity],
  })),
  ...WATERS.map((water): Toponym => ({ kind: "water", ...water })),
];

/** The towns and lakes that the bundled basemap names at `zoom`. */
export function listToponyms(zoom: number): Toponym[] {
  return TOPONYMS.filter(
    ({ zoomRange: [minZoom, maxZoom] }) => zoom >= minZoom && zoom < maxZoom,
  );
}

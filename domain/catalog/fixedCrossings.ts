import type { FixedCrossing } from "../schemas/referenceData";

/** Tunnels and high bridges that never lift. © OpenStreetMap contributors. */
export const FIXED_CROSSINGS: FixedCrossing[] = [
  {
    id: "garden-city-skyway",
    names: {
      en: "Garden City Skyway",
      fr: "Pont Garden City Skyway",
      es: "Puente Garden City Skyway",
    },
    route: "QEW",
    lat: 43.16728,
    lng: -79.1952,
  },
  {
    id: "thorold-tunnel",
    names: {
      en: "Thorold Tunnel",
      fr: "Tunnel de Thorold",
      es: "Túnel de Thorold",
    },
    route: "Highway 58",
    lat: 43.11583,
    lng: -79.19578,
  },
  {
    id: "main-street-tunnel",
    names: {
      en: "Main Street Tunnel (Welland)",
      fr: "Tunnel de la rue Main (Welland)",
      es: "Túnel de la calle Main (Welland)",
    },
    route: "Niagara Road 27",
    lat: 42.99355,
    lng: -79.21654,
  },
  {
    id: "townline-tunnel",
    names: {
      en: "Townline Tunnel",
      fr: "Tunnel Townline",
      es: "Túnel Townline",
    },
    route: "Highway 58A",
    lat: 42.96045,
    lng: -79.22794,
  },
  {
    id: "jacques-cartier-bridge",
    names: {
      en: "Jacques Cartier Bridge",
      fr: "Pont Jacques-Cartier",
      es: "Puente Jacques-Cartier",
    },
    route: "Route 134",
    lat: 45.52142,
    lng: -73.52572,
  },
  {
    id: "champlain-bridge",
    names: {
      en: "Samuel De Champlain Bridge",
      fr: "Pont Samuel-De Champlain",
      es: "Puente Samuel-De Champlain",
    },
    route: "A-10",
    lat: 45.46814,
    lng: -73.50401,
  },
  {
    id: "melocheville-tunnel",
    names: {
      en: "Melocheville Tunnel",
      fr: "Tunnel de Melocheville",
      es: "Túnel de Melocheville",
    },
    route: "Route 132",
    lat: 45.31481,
    lng: -73.91979,
  },
  {
    id: "madeleine-parent-bridge",
    names: {
      en: "Madeleine Parent Bridge",
      fr: "Pont Madeleine-Parent",
      es: "Puente Madeleine-Parent",
    },
    route: "A-30",
    lat: 45.30019,
    lng: -73.92876,
  },
];

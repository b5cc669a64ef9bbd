import type { NavigationApp } from "../navigation/navigationUrls";
import type { Localized } from "../schemas/common";

const en = {
  appNames: {
    apple: "Apple Maps",
    google: "Google Maps",
    waze: "Waze",
    system: "Maps app",
  } satisfies Record<NavigationApp | "system", string>,
  navigate: "Navigate",
  navigateTo: (name: string) => `Navigate to ${name}`,
  chooseApp: "Choose an app to start driving directions.",
  defaultApp: "Default",
  missingDefault: (appName: string) =>
    `Default, because ${appName} isn’t installed`,
  openFailed: "No maps app could open. Install one and try again.",
};

const fr: typeof en = {
  appNames: {
    apple: "Plans d’Apple",
    google: "Google Maps",
    waze: "Waze",
    system: "Appli de cartes",
  },
  navigate: "Itinéraire",
  navigateTo: (name) => `Itinéraire\u00A0: ${name}`,
  chooseApp: "Choisissez une appli pour lancer le guidage.",
  defaultApp: "Par défaut",
  missingDefault: (appName) =>
    `Par défaut, car l’appli ${appName} n’est pas installée`,
  openFailed:
    "Aucune appli de cartes ne s’est ouverte. Installez-en une et réessayez.",
};

const es: typeof en = {
  appNames: {
    apple: "Mapas de Apple",
    google: "Google Maps",
    waze: "Waze",
    system: "App de mapas",
  },
  navigate: "Navegar",
  navigateTo: (name) => `Navegar a ${name}`,
  chooseApp: "Elige una app para iniciar la ruta.",
  defaultApp: "Predeterminada",
  missingDefault: (appName) =>
    `Predeterminada, porque la app ${appName} no está instalada`,
  openFailed:
    "No se pudo abrir ninguna app de mapas. Instala una e inténtalo de nuevo.",
};

export const NAVIGATION_MESSAGES: Localized<typeof en> = { en, fr, es };

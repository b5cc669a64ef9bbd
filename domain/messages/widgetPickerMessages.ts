import type { Localized } from "../schemas/common";

const en = {
  title: "Choose what to show",
  nearest: "Nearest",
  nearestDescription: "The bridge closest to your last location",
  follows: "Followed bridges",
  followsDescription: "Up to three that you starred",
  saveFailed: "Your choice could not be saved. Try again.",
};

export const WIDGET_PICKER_MESSAGES: Localized<typeof en> = {
  en,
  fr: {
    title: "Choisir quoi afficher",
    nearest: "Le plus proche",
    nearestDescription: "Le pont le plus près de votre dernière position",
    follows: "Ponts favoris",
    followsDescription: "Jusqu’à trois ponts marqués d’une étoile",
    saveFailed: "Votre choix n’a pas été enregistré. Réessayez.",
  },
  es: {
    title: "Elige qué mostrar",
    nearest: "Más cercano",
    nearestDescription: "El puente más próximo a tu última ubicación",
    follows: "Puentes favoritos",
    followsDescription: "Hasta tres marcados con la estrella",
    saveFailed: "No se pudo guardar tu elección. Inténtalo de nuevo.",
  },
};

import type { Localized } from "@bascule/domain/schemas/common";

/** Shown in the system's language before the app has stored a document. */
export const NOT_SET_UP_MESSAGE: Localized<string> = {
  en: "Bridges appear here after Bascule’s first launch.",
  fr: "Les ponts s’afficheront ici après la première ouverture de Bascule.",
  es: "Los puentes aparecerán aquí tras el primer inicio de Bascule.",
};

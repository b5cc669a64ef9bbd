import { DISPLAY_MESSAGES } from "@bascule/domain/messages/displayMessages";
import type { Localized } from "@bascule/domain/schemas/common";

type WidgetLabels = (typeof DISPLAY_MESSAGES)["en"]["widget"];

function selectLabel(
  select: (labels: WidgetLabels) => string,
): Localized<string> {
  const { en, fr, es } = DISPLAY_MESSAGES;
  return {
    en: select(en.widget),
    fr: select(fr.widget),
    es: select(es.widget),
  };
}

/** Text that the system shows in its own language. The Swift literals are the English text. */
export const WIDGET_MESSAGES = {
  bridgeName: {
    en: "Bridge status",
    fr: "État du pont",
    es: "Estado del puente",
  },
  bridgeDescription: {
    en: "See whether a bridge is open, and when it reopens.",
    fr: "Voyez si un pont est ouvert et quand il rouvre.",
    es: "Mira si un puente está abierto y cuándo reabre.",
  },
  followsName: {
    en: "Followed bridges",
    fr: "Ponts favoris",
    es: "Puentes favoritos",
  },
  followsDescription: {
    en: "See up to three of the bridges that you starred.",
    fr: "Voyez jusqu’à trois ponts marqués d’une étoile.",
    es: "Mira hasta tres puentes marcados con la estrella.",
  },
  parameterTitle: { en: "Bridge", fr: "Pont", es: "Puente" },
  nearest: selectLabel(({ nearest }) => nearest),
  noDataTitle: selectLabel(({ noData }) => noData.title),
  noDataMessage: selectLabel(({ noData }) => noData.message),
} satisfies Record<string, Localized<string>>;

import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import { NEAREST_SELECTION } from "@bascule/domain/displayStatus/widgetSelection";

import { WIDGET_MESSAGES } from "./widgetMessages";

const CHOICES = [
  { id: NEAREST_SELECTION, names: WIDGET_MESSAGES.nearest },
  ...CATALOG_BRIDGES,
];

export const BRIDGE_CHOICE_NAMES = CHOICES.map(({ names }) => names);

/** "cp-railway-7a" gives "cpRailway7a". */
function getCaseName(choiceId: string): string {
  return choiceId.replace(/-(.)/g, (_match, character: string) =>
    character.toUpperCase(),
  );
}

/** The picker's Swift enum. Xcode extracts its entries at build time, so they must be literals. */
export function buildBridgeChoiceSource(): string {
  const cases = CHOICES.map(({ id }) => `  case ${getCaseName(id)} = "${id}"`);
  const titles = CHOICES.map(
    ({ id, names }) => `    .${getCaseName(id)}: ${JSON.stringify(names.en)},`,
  );
  return `// Generated from the bridge catalog by plugins/widgets.
import AppIntents

enum BridgeChoice: String, AppEnum {
${cases.join("\n")}

  static let typeDisplayRepresentation: TypeDisplayRepresentation = "${WIDGET_MESSAGES.parameterTitle.en}"

  static let caseDisplayRepresentations: [BridgeChoice: DisplayRepresentation] = [
${titles.join("\n")}
  ]
}
`;
}

import type { WidgetContent } from "@bascule/domain/displayStatus/widgetContent";
import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

/**
 * The circular, rectangular and inline widgets. They have no colour, so stale
 * data is dimmed and says "as of". Babel turns this function into a string that
 * the widget extension evaluates, so its helpers and constants must be inside it.
 */
export function LockScreenWidget(
  { rows: [row], notice, url }: WidgetContent,
  { widgetFamily }: WidgetEnvironment,
) {
  "widget";

  const SEPARATOR = " · ";
  const MIN_TEXT_SCALE = 0.65;
  const SECONDARY_OPACITY = 0.7;

  const noticeSymbolName =
    notice?.kind === "noLocation" ? "location.slash" : "arrow.clockwise";
  const symbolName = row?.symbolName ?? noticeSymbolName;
  const title = row?.name ?? notice?.title;
  const staleText = row?.isStale ? row.footnote : undefined;
  const spokenText = [
    title,
    row?.statusLabel,
    row?.qualifier,
    row?.caption,
    row?.value,
    row?.footnote,
    notice?.message,
  ];
  const rootModifiers = [
    accessibilityElement("ignore"),
    accessibilityLabel(spokenText.filter(Boolean).join(", ")),
    containerBackground("#00000000", "widget"),
    widgetURL(url),
  ];

  function renderText(
    text: string | undefined,
    size: number,
    weight: "regular" | "semibold" | "bold",
    lineCount = 1,
  ) {
    if (text === undefined) return null;
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          lineLimit(lineCount),
          minimumScaleFactor(MIN_TEXT_SCALE),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderSymbol(size: number) {
    return (
      <Image
        systemName={symbolName}
        size={size}
        modifiers={[opacity(staleText ? SECONDARY_OPACITY : 1)]}
      />
    );
  }

  if (widgetFamily === "accessoryInline") {
    // The line shares its width with the date, which leaves no room for the name.
    const phrases = staleText
      ? [row?.statusLabel, staleText]
      : [row?.summary ?? title];
    return (
      <Label
        title={phrases.join(SEPARATOR)}
        systemImage={symbolName}
        modifiers={[lineLimit(1), ...rootModifiers]}
      />
    );
  }

  if (widgetFamily === "accessoryCircular") {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack
          spacing={1}
          modifiers={[
            multilineTextAlignment("center"),
            padding({ horizontal: staleText ? 14 : 7 }),
          ]}
        >
          {renderSymbol(staleText ? 18 : 24)}
          {staleText
            ? renderText(staleText, 11, "semibold", 2)
            : renderText(row?.shortValue, 14, "bold")}
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={1}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: "leading" }),
        ...rootModifiers,
      ]}
    >
      <HStack spacing={4}>
        {renderSymbol(15)}
        {renderText(title, 15, "bold")}
      </HStack>
      {renderText(row?.summary, 15, "regular")}
      <VStack modifiers={[opacity(SECONDARY_OPACITY)]}>
        {row
          ? renderText(row.footnote ?? row.qualifier, 13, "regular")
          : renderText(notice?.message, 13, "regular", 2)}
      </VStack>
    </VStack>
  );
}

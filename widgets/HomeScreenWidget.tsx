import type {
  WidgetContent,
  WidgetNotice,
  WidgetRow,
} from "@bascule/domain/displayStatus/widgetContent";
import {
  Circle,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

/**
 * The small widget (one bridge) and the medium one (followed bridges). Babel
 * turns this function into a string that the widget extension evaluates, so its
 * helpers and constants must be inside it.
 */
export function HomeScreenWidget(
  content: WidgetContent,
  environment: WidgetEnvironment,
) {
  "widget";

  const NOTICE_SYMBOLS = {
    noData: "arrow.clockwise",
    noLocation: "location.slash",
    noFollows: "star",
  } as const;
  const MIN_TEXT_SCALE = 0.65;
  const STALE_OPACITY = 0.55;

  const palette =
    content.palettes[environment.colorScheme === "dark" ? "dark" : "light"];
  const isMedium = environment.widgetFamily === "systemMedium";
  // In a single tint the system replaces every colour, and only opacity remains.
  const isFullColor =
    (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
  const primaryColor = isFullColor ? palette.textPrimary : "#FFFFFF";
  const secondaryColor = isFullColor ? palette.textSecondary : "#FFFFFFB3";
  const getStatusColor = (row: WidgetRow) =>
    isFullColor ? palette.status[row.status].text : primaryColor;
  const fillFrame = frame({
    maxWidth: Infinity,
    maxHeight: Infinity,
    alignment: "leading",
  });

  function renderText(
    text: string | undefined,
    size: number,
    weight: "regular" | "semibold" | "bold",
    color: string,
    lineCount = 1,
  ) {
    if (text === undefined) return null;
    const style = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(MIN_TEXT_SCALE),
    ];
    return <Text modifiers={style}>{text}</Text>;
  }

  /** The symbol's glyph is a cut-out, so a disc behind it gives the glyph its colour. */
  function renderSymbol(row: WidgetRow, size: number) {
    const { fill, onFill } = palette.status[row.status];
    const discFrame = frame({ width: size * 0.8, height: size * 0.8 });
    return (
      <ZStack
        modifiers={[
          opacity(row.isStale && !isFullColor ? STALE_OPACITY : 1),
          accessibilityHidden(),
        ]}
      >
        {isFullColor ? (
          <Circle modifiers={[foregroundStyle(onFill), discFrame]} />
        ) : null}
        <Image
          systemName={row.symbolName}
          size={size}
          color={isFullColor ? fill : primaryColor}
        />
      </ZStack>
    );
  }

  function renderValue(row: WidgetRow, timeSize: number, noticeSize: number) {
    if (row.valueKind === "notice")
      return renderText(row.value, noticeSize, "semibold", secondaryColor, 2);
    const size = row.valueKind === "time" ? timeSize : timeSize * 0.75;
    return renderText(
      row.value,
      size,
      "bold",
      row.isStale ? secondaryColor : primaryColor,
    );
  }

  function renderBridge(row: WidgetRow) {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[accessibilityElement("combine")]}
      >
        <HStack spacing={5}>
          {renderSymbol(row, 20)}
          <VStack alignment="leading" spacing={-1}>
            {renderText(row.statusLabel, 15, "semibold", getStatusColor(row))}
            {renderText(row.qualifier, 11, "semibold", getStatusColor(row))}
          </VStack>
        </HStack>
        <HStack
          alignment="firstTextBaseline"
          spacing={3}
          modifiers={[padding({ top: 4 })]}
        >
          {renderText(row.name, 17, "semibold", primaryColor)}
          {content.nearestLabel === undefined ? null : (
            <Image
              systemName="location.fill"
              size={11}
              color={secondaryColor}
              modifiers={[accessibilityLabel(content.nearestLabel)]}
            />
          )}
        </HStack>
        <Spacer minLength={0} />
        {renderText(row.caption, 12, "regular", secondaryColor)}
        {renderValue(row, row.footnote === undefined ? 32 : 28, 15)}
        {renderText(row.footnote, 11, "regular", secondaryColor)}
      </VStack>
    );
  }

  /** Rows share the height, so their text grows when there are fewer. */
  function renderListRow(row: WidgetRow) {
    const scale = [1.35, 1.15][content.rows.length - 1] ?? 1;
    const hasTint = isFullColor && row.status !== "open";
    const statusText = [
      row.statusLabel,
      row.isStale ? row.footnote : row.qualifier,
    ]
      .filter(Boolean)
      .join(" · ");
    return (
      <Link key={row.id} destination={row.url}>
        <HStack
          spacing={8}
          modifiers={[
            padding({ leading: 8, trailing: 12 }),
            fillFrame,
            background(hasTint ? palette.status[row.status].tint : "#00000000"),
            clipShape("roundedRectangle", 15),
            accessibilityElement("combine"),
          ]}
        >
          {renderSymbol(row, 24 * scale)}
          <VStack alignment="leading" spacing={0}>
            {renderText(row.name, 15 * scale, "semibold", primaryColor)}
            {renderText(
              statusText,
              12 * scale,
              "semibold",
              getStatusColor(row),
            )}
          </VStack>
          <Spacer minLength={0} />
          <VStack
            alignment="trailing"
            spacing={-1}
            modifiers={[
              multilineTextAlignment("trailing"),
              frame({ maxWidth: 100, alignment: "trailing" }),
              layoutPriority(1),
            ]}
          >
            {renderText(row.caption, 11, "regular", secondaryColor)}
            {renderValue(row, 19 * scale, 12)}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderNotice({ kind, title, message }: WidgetNotice) {
    return (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[
          padding({ all: isMedium ? 16 : 0 }),
          accessibilityElement("combine"),
        ]}
      >
        <Image
          systemName={NOTICE_SYMBOLS[kind]}
          size={22}
          color={isFullColor ? palette.accent : primaryColor}
          modifiers={[accessibilityHidden()]}
        />
        <Spacer minLength={0} />
        {renderText(title, isMedium ? 17 : 15, "semibold", primaryColor, 2)}
        {renderText(message, isMedium ? 13 : 12, "regular", secondaryColor, 3)}
      </VStack>
    );
  }

  const onlyRow = content.rows.length === 1 ? content.rows[0] : undefined;
  const backgroundColor = onlyRow
    ? palette.status[onlyRow.status].tint
    : palette.background;
  // The medium widget has no system margin, so that its rows can reach the edge.
  return (
    <VStack
      spacing={3}
      modifiers={[
        padding({ all: isMedium && !content.notice ? 7 : 0 }),
        fillFrame,
        containerBackground(backgroundColor, "widget"),
        widgetURL(content.url),
      ]}
    >
      {content.notice ? renderNotice(content.notice) : null}
      {onlyRow && !isMedium
        ? renderBridge(onlyRow)
        : content.rows.map(renderListRow)}
    </VStack>
  );
}

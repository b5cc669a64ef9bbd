import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import {
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  environment,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  scaleEffect,
  tint,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";

/**
 * Every form of the Live Activity. Babel turns this function into a string that
 * the widget extension evaluates, so its helpers and constants must be inside it.
 */
export function ClosureActivity(
  content: ActivityContent,
  { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";

  const HOUR_MS = 3_600_000;
  const TIME_PLACEHOLDER = "{time}";
  const MIN_TEXT_SCALE = 0.7;
  const NOTICE_WIDTH = 112;
  /** Widths in multiples of the font size, for "59:59" and for "9:59:59". */
  const SHORT_TIMER_WIDTH = 3;
  const LONG_TIMER_WIDTH = 4;

  const { theme, bridgeName } = content;
  const view = isStale ? content.stale : content.current;
  const { headline, progress } = view;

  function getTextStyle(
    size: number,
    weight: "regular" | "semibold" | "bold",
    color: string,
  ) {
    return [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(MIN_TEXT_SCALE),
    ];
  }

  function renderSymbol(size: number) {
    return (
      <Image
        systemName={view.symbolName}
        size={size}
        color={view.color}
        modifiers={[accessibilityLabel(view.spokenStatus)]}
      />
    );
  }

  function renderTitle(nameSize: number, statusSize: number) {
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[accessibilityHidden()]}
      >
        <Text modifiers={getTextStyle(nameSize, "semibold", theme.textPrimary)}>
          {bridgeName}
        </Text>
        <Text modifiers={getTextStyle(statusSize, "semibold", view.color)}>
          {view.statusLabel}
        </Text>
      </VStack>
    );
  }

  /** The system runs the timer. It takes all the width offered, so it gets a frame. */
  function renderTimer(timeMs: number, size: number, color: string) {
    const countsDown = headline.kind === "countdown";
    const lowerMs = countsDown ? Math.min(content.updatedAtMs, timeMs) : timeMs;
    const upperMs = countsDown ? timeMs : Math.max(content.staleAtMs, timeMs);
    const width =
      size *
      (upperMs - lowerMs < HOUR_MS ? SHORT_TIMER_WIDTH : LONG_TIMER_WIDTH);
    return (
      <Text
        timerInterval={{ lower: new Date(lowerMs), upper: new Date(upperMs) }}
        countsDown={countsDown}
        modifiers={getTextStyle(size, "bold", color).concat(
          monospacedDigit(),
          multilineTextAlignment("trailing"),
          frame({ width, alignment: "trailing" }),
        )}
      />
    );
  }

  function renderNotice(text: string) {
    return (
      <Text
        modifiers={[
          font({ size: 14, weight: "semibold" }),
          foregroundStyle(theme.textSecondary),
          lineLimit(2),
          minimumScaleFactor(MIN_TEXT_SCALE),
          multilineTextAlignment("trailing"),
          frame({ maxWidth: NOTICE_WIDTH, alignment: "trailing" }),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderHeadline(size: number) {
    const getBoldStyle = (scale: number) =>
      getTextStyle(size * scale, "bold", theme.textPrimary);
    switch (headline.kind) {
      case "countdown":
      case "elapsed":
        return renderTimer(headline.timeMs, size, theme.textPrimary);
      case "clock":
        return (
          <Text
            date={new Date(headline.timeMs)}
            dateStyle="time"
            modifiers={getBoldStyle(0.85)}
          />
        );
      case "value":
        return <Text modifiers={getBoldStyle(0.85)}>{headline.text}</Text>;
      case "imminent":
        return <Text modifiers={getBoldStyle(0.7)}>{headline.text}</Text>;
      case "notice":
        return renderNotice(headline.text);
    }
  }

  function renderCaption(text: string | null, size: number) {
    return (
      <Text modifiers={getTextStyle(size, "regular", theme.textSecondary)}>
        {text}
      </Text>
    );
  }

  function renderProgress() {
    const modifiers = [
      progressViewStyle("linear"),
      labelsHidden(),
      tint(view.color),
      scaleEffect({ x: 1, y: 1.5 }),
      accessibilityHidden(),
    ];
    if (progress.kind !== "timer") {
      return (
        <ProgressView
          value={progress.kind === "full" ? 1 : 0}
          modifiers={modifiers}
        />
      );
    }
    const interval = {
      lower: new Date(progress.startMs),
      upper: new Date(progress.endMs),
    };
    return (
      <ProgressView
        timerInterval={interval}
        countsDown={false}
        modifiers={modifiers}
      />
    );
  }

  /** A row of texts, because the extension drops a Text nested in a Text. */
  function renderFootnote() {
    const { footnote } = view;
    if (!footnote) return null;
    return (
      <HStack spacing={0} modifiers={[layoutPriority(1)]}>
        {footnote.template.split(TIME_PLACEHOLDER).map((text, index) => {
          const timeMs = footnote.timesMs[index];
          return [
            text !== "" && <Text key="text">{text}</Text>,
            timeMs !== undefined && (
              <Text key="time" date={new Date(timeMs)} dateStyle="time" />
            ),
          ];
        })}
      </HStack>
    );
  }

  function renderDetails() {
    const { vessel } = view;
    if (!vessel && !view.footnote && progress.kind === "empty") return null;
    return (
      <VStack spacing={10}>
        {renderProgress()}
        <HStack
          spacing={5}
          modifiers={getTextStyle(13, "regular", theme.textSecondary)}
        >
          {vessel && (
            <Image
              systemName="ferry.fill"
              size={12}
              modifiers={[accessibilityHidden()]}
            />
          )}
          {vessel && (
            <Text modifiers={[accessibilityLabel(vessel.spokenName)]}>
              {vessel.name}
            </Text>
          )}
          <Spacer minLength={4} />
          {renderFootnote()}
        </HStack>
      </VStack>
    );
  }

  // The colours are for a dark background whatever the system's appearance.
  const bannerModifiers = [
    environment("colorScheme", "dark"),
    activityBackgroundTint(theme.background),
    accessibilityElement("combine"),
  ];

  // The minimum heights keep each form from resizing when the headline changes.
  return {
    banner: (
      <VStack
        spacing={10}
        modifiers={[padding({ horizontal: 16, vertical: 14 })].concat(
          bannerModifiers,
        )}
      >
        <HStack spacing={8} modifiers={[frame({ minHeight: 55 })]}>
          {renderSymbol(34)}
          {renderTitle(17, 14)}
          <Spacer minLength={0} />
          <VStack
            alignment="trailing"
            spacing={0}
            modifiers={[layoutPriority(1)]}
          >
            {renderCaption(view.caption, 12)}
            {renderHeadline(34)}
          </VStack>
        </HStack>
        {renderDetails()}
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ horizontal: 10, vertical: 5 })].concat(
          bannerModifiers,
        )}
      >
        <HStack spacing={5}>
          {renderSymbol(22)}
          {renderTitle(14, 12)}
        </HStack>
        <HStack
          alignment="lastTextBaseline"
          spacing={2}
          modifiers={[frame({ minHeight: 27 })]}
        >
          {renderCaption(
            headline.kind === "notice" ? headline.text : view.caption,
            11,
          )}
          <Spacer minLength={0} />
          {headline.kind !== "notice" && renderHeadline(22)}
        </HStack>
      </VStack>
    ),
    compactLeading: renderSymbol(20),
    compactTrailing:
      headline.kind === "countdown" ? (
        renderTimer(headline.timeMs, 15, view.color)
      ) : (
        <Text modifiers={getTextStyle(13, "bold", view.color)}>
          {view.compactText}
        </Text>
      ),
    minimal: renderSymbol(22),
    // The camera leaves little width to these two, so the name is in the bottom region.
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 6 })]}>{renderSymbol(26)}</HStack>
    ),
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 6, top: 16 })]}>
        {renderCaption(view.caption, 12)}
      </HStack>
    ),
    expandedBottom: (
      <VStack
        spacing={10}
        modifiers={[
          padding({ horizontal: 6 }),
          accessibilityElement("combine"),
        ]}
      >
        <HStack spacing={8} modifiers={[frame({ minHeight: 42 })]}>
          {renderTitle(17, 14)}
          <Spacer minLength={0} />
          <HStack modifiers={[layoutPriority(1)]}>{renderHeadline(34)}</HStack>
        </HStack>
        {renderDetails()}
      </VStack>
    ),
  };
}

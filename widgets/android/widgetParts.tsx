"use no memo";

import type { DisplayPalette } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { WidgetRow } from "@bascule/domain/displayStatus/widgetContent";
import {
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { STATUS_GLYPH_PATHS } from "@/constants/statusGlyphs";

export const WIDGET_RADIUS = 22;
export const WIDGET_PADDING = 14;

const LINE_HEIGHT_RATIO = 1.34;
const ROUND_STROKE = `fill="none" stroke-linecap="round" stroke-linejoin="round"`;

export type RowProps = {
  row: WidgetRow;
  palette: DisplayPalette;
  /** "as of 08:14". Omitted for a stale row, and in a list, which has one for all rows. */
  asOf?: string;
};

/** Every colour of the document is `#RRGGBB`. */
export function toHexColor(color: string): HexColor {
  return color as HexColor;
}

export function getLinkProps(
  uri: string,
  spokenPhrases: (string | undefined)[],
): ClickActionProps {
  return {
    clickAction: "OPEN_URI",
    clickActionData: { uri },
    accessibilityLabel: spokenPhrases.filter(Boolean).join(", "),
  };
}

export function getRowLinkProps({ row, asOf }: RowProps): ClickActionProps {
  const { name, statusLabel, qualifier, caption, value, footnote } = row;
  return getLinkProps(row.url, [
    name,
    statusLabel,
    qualifier,
    caption,
    value,
    footnote,
    asOf,
  ]);
}

type LineProps = {
  text: string;
  size: number;
  color: string;
  weight?: TextWidgetStyle["fontWeight"];
  align?: TextWidgetStyle["textAlign"];
  maxLines?: number;
};

/**
 * Text that shrinks to fit, which Android does only in a box of a fixed size.
 * The widget is a bitmap that cannot grow, so the text ignores the font scale.
 */
export function FittedText({
  text,
  size,
  color,
  weight,
  align = "left",
  maxLines = 1,
}: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      allowFontScaling={false}
      style={{
        width: "match_parent",
        height: Math.ceil(size * LINE_HEIGHT_RATIO * maxLines),
        adjustsFontSizeToFit: true,
        fontSize: size,
        fontWeight: weight,
        textAlign: align,
        color: toHexColor(color),
      }}
    />
  );
}

export function StatusDisc({
  row,
  palette,
  size,
}: RowProps & { size: number }) {
  const { fill, onFill } = palette.status[row.status];
  const glyph = `<path d="${STATUS_GLYPH_PATHS[row.symbolStatus]}" stroke="${onFill}" stroke-width="3.2" ${ROUND_STROKE}/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><circle cx="16" cy="16" r="16" fill="${fill}"/>${glyph}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

const ICON_PATHS = {
  nearest: "M20 4l-7 16-2-7-7-2z",
  noData: "M19 13a7 7 0 1 1-7-7h3M12.5 2.5L16 6l-3.5 3.5",
  noLocation: "M20 4l-7 16-2-7-7-2zM5 5l14 14",
  noFollows:
    "M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z",
};

type IconProps = { name: keyof typeof ICON_PATHS; size: number; color: string };

export function LineIcon({ name, size, color }: IconProps) {
  const path = `<path d="${ICON_PATHS[name]}" stroke="${color}" stroke-width="2" ${ROUND_STROKE}/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

type AnswerProps = RowProps & { timeSize: number; align: LineProps["align"] };

/** "08:21", "Any minute" or "No estimate yet". */
export function AnswerValue({ row, palette, timeSize, align }: AnswerProps) {
  const { value, valueKind, isStale } = row;
  if (valueKind === "notice") {
    return (
      <FittedText
        text={value}
        size={13}
        weight="500"
        maxLines={2}
        align={align}
        color={palette.textSecondary}
      />
    );
  }
  return (
    <FittedText
      text={value}
      size={valueKind === "time" ? timeSize : timeSize * 0.75}
      weight="700"
      align={align}
      color={isStale ? palette.textSecondary : palette.textPrimary}
    />
  );
}

"use no memo";

import type { AndroidWidgetContent } from "@bascule/domain/displayStatus/androidWidgetContent";
import type { DisplayPalette } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { JSX } from "react";
import { FlexWidget } from "react-native-android-widget";

import { BridgeStrip } from "./BridgeStrip";
import { BridgeTile } from "./BridgeTile";
import { NoticeTile } from "./NoticeTile";
import {
  FittedText,
  getLinkProps,
  toHexColor,
  WIDGET_RADIUS,
} from "./widgetParts";

/** In density-independent pixels. */
export type WidgetSize = { width: number; height: number };

const MIN_TILE_HEIGHT = 150;
const MIN_ANSWER_COLUMN_WIDTH = 270;
const MIN_ROW_HEIGHT = 41;
const LIST_FOOTER_HEIGHT = 14;
const LIST_PADDING = 7;

type LayoutProps = WidgetSize & {
  content: AndroidWidgetContent;
  palette: DisplayPalette;
};

function WidgetLayout({ content, palette, width, height }: LayoutProps) {
  const { notice, url, nearestLabel } = content;
  const isTall = height >= MIN_TILE_HEIGHT;
  if (notice) return <NoticeTile {...{ notice, url, palette, isTall }} />;

  const rowLimit = Math.max(
    1,
    Math.floor(
      (height - 2 * LIST_PADDING - LIST_FOOTER_HEIGHT) / MIN_ROW_HEIGHT,
    ),
  );
  const rows = content.rows.slice(0, rowLimit);
  const asOf = rows.every(({ isStale }) => isStale) ? undefined : content.asOf;
  const hasAnswerColumn = width >= MIN_ANSWER_COLUMN_WIDTH;
  const onlyRow = rows.length === 1 ? rows[0] : undefined;
  if (onlyRow && isTall) {
    return (
      <BridgeTile
        row={onlyRow}
        asOf={asOf}
        palette={palette}
        isNearest={nearestLabel !== undefined}
      />
    );
  }
  if (onlyRow) {
    const backgroundColor = toHexColor(palette.status[onlyRow.status].tint);
    return (
      <BridgeStrip
        {...{ row: onlyRow, palette, asOf, hasAnswerColumn }}
        style={{
          height: "match_parent",
          borderRadius: WIDGET_RADIUS,
          backgroundColor,
        }}
      />
    );
  }
  return (
    <FlexWidget
      {...getLinkProps(url, ["Bascule", asOf])}
      style={{
        width: "match_parent",
        height: "match_parent",
        flexGap: 3,
        padding: LIST_PADDING,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: toHexColor(palette.background),
      }}
    >
      {rows.map((row) => (
        <BridgeStrip
          key={row.id}
          {...{ row, palette, hasAnswerColumn }}
          style={{
            height: 0,
            flex: 1,
            paddingHorizontal: hasAnswerColumn ? 12 : 6,
            borderRadius: WIDGET_RADIUS - LIST_PADDING,
            backgroundColor: toHexColor(
              row.status === "open"
                ? palette.background
                : palette.status[row.status].tint,
            ),
          }}
        />
      ))}
      {asOf && (
        <FittedText
          text={asOf}
          size={10}
          align="center"
          color={palette.textSecondary}
        />
      )}
    </FlexWidget>
  );
}

/** Both appearances, between which the launcher switches without the app. */
export function renderAndroidWidget(
  content: AndroidWidgetContent,
  { width, height }: WidgetSize,
): { light: JSX.Element; dark: JSX.Element } {
  const renderLayout = (palette: DisplayPalette) => (
    <WidgetLayout {...{ content, palette, width, height }} />
  );
  return {
    light: renderLayout(content.palettes.light),
    dark: renderLayout(content.palettes.dark),
  };
}

"use no memo";

import { FlexWidget } from "react-native-android-widget";

import {
  AnswerValue,
  FittedText,
  getRowLinkProps,
  LineIcon,
  StatusDisc,
  toHexColor,
  WIDGET_PADDING,
  WIDGET_RADIUS,
  type RowProps,
} from "./widgetParts";

/** One bridge, in a widget that is at least two cells high. */
export function BridgeTile({
  row,
  palette,
  isNearest,
}: RowProps & { isNearest: boolean }) {
  const { tint, text: statusColor } = palette.status[row.status];
  const { textPrimary, textSecondary } = palette;
  return (
    <FlexWidget
      {...getRowLinkProps(row)}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: WIDGET_PADDING,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: toHexColor(tint),
      }}
    >
      <FlexWidget
        style={{
          width: "match_parent",
          flexDirection: "row",
          alignItems: "center",
          flexGap: 6,
          marginBottom: 4,
        }}
      >
        <StatusDisc row={row} palette={palette} size={22} />
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <FittedText
            text={row.statusLabel}
            size={15}
            weight="600"
            color={statusColor}
          />
          {row.qualifier && !row.footnote && (
            <FittedText
              text={row.qualifier}
              size={11}
              weight="600"
              color={statusColor}
            />
          )}
        </FlexWidget>
        {isNearest && (
          <LineIcon name="nearest" size={14} color={textSecondary} />
        )}
      </FlexWidget>
      <FittedText text={row.name} size={17} weight="600" color={textPrimary} />
      <FlexWidget style={{ flex: 1 }} />
      {row.caption && (
        <FittedText text={row.caption} size={12} color={textSecondary} />
      )}
      <AnswerValue
        row={row}
        palette={palette}
        timeSize={row.footnote ? 26 : 30}
        align="left"
      />
      {row.footnote && (
        <FittedText text={row.footnote} size={11} color={textSecondary} />
      )}
    </FlexWidget>
  );
}

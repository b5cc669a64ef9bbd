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
export function BridgeTile(props: RowProps & { isNearest: boolean }) {
  const { row, palette, asOf, isNearest } = props;
  // The shortest tile has room for the time and one further line.
  const qualifier = row.footnote ? undefined : row.qualifier;
  const hasFurtherLine = Boolean(asOf && (qualifier ?? row.footnote));
  const { tint, text: statusColor } = palette.status[row.status];
  const { textPrimary, textSecondary } = palette;
  return (
    <FlexWidget
      {...getRowLinkProps(props)}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: WIDGET_PADDING,
        paddingVertical: 12,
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
          {qualifier && (
            <FittedText
              text={qualifier}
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
        timeSize={hasFurtherLine ? 22 : 30}
        align="left"
      />
      {row.footnote && (
        <FittedText text={row.footnote} size={11} color={textSecondary} />
      )}
      {asOf && <FittedText text={asOf} size={11} color={textSecondary} />}
    </FlexWidget>
  );
}

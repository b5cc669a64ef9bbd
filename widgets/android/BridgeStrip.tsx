"use no memo";

import { FlexWidget, type FlexWidgetStyle } from "react-native-android-widget";

import {
  AnswerValue,
  FittedText,
  getRowLinkProps,
  StatusDisc,
  type RowProps,
} from "./widgetParts";

const ANSWER_WIDTH = 92;

type BridgeStripProps = RowProps & {
  /** False when the widget is too narrow for the estimate's own column. */
  hasAnswerColumn: boolean;
  style: FlexWidgetStyle;
};

function getStatusText({ row, hasAnswerColumn }: BridgeStripProps): string {
  if (!hasAnswerColumn && !row.isStale) return row.summary;
  const detail = row.isStale ? row.footnote : row.qualifier;
  return [row.statusLabel, detail].filter(Boolean).join(" · ");
}

/** One bridge on one line: a widget one cell high, or a row of the list. */
export function BridgeStrip(props: BridgeStripProps) {
  const { row, palette, asOf, hasAnswerColumn, style } = props;
  return (
    <FlexWidget
      {...getRowLinkProps(props)}
      style={{
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        flexGap: hasAnswerColumn ? 8 : 6,
        paddingHorizontal: 12,
        ...style,
      }}
    >
      <StatusDisc
        row={row}
        palette={palette}
        size={hasAnswerColumn ? 28 : 22}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <FittedText
          text={row.name}
          size={14}
          weight="600"
          color={palette.textPrimary}
        />
        <FittedText
          text={getStatusText(props)}
          size={12}
          weight="600"
          color={palette.status[row.status].text}
        />
        {asOf && (
          <FittedText text={asOf} size={10} color={palette.textSecondary} />
        )}
      </FlexWidget>
      {hasAnswerColumn && (
        <FlexWidget style={{ width: ANSWER_WIDTH }}>
          {row.caption && (
            <FittedText
              text={row.caption}
              size={11}
              align="right"
              color={palette.textSecondary}
            />
          )}
          <AnswerValue
            row={row}
            palette={palette}
            timeSize={17}
            align="right"
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

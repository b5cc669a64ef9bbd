"use no memo";

import type { DisplayPalette } from "@bascule/domain/displayStatus/displayStatusSchema";
import type { WidgetNotice } from "@bascule/domain/displayStatus/widgetContent";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import {
  FittedText,
  getLinkProps,
  LineIcon,
  toHexColor,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from "./widgetParts";

type NoticeTileProps = {
  notice: WidgetNotice;
  url: string;
  palette: DisplayPalette;
  isTall: boolean;
};

export function NoticeTile({ notice, url, palette, isTall }: NoticeTileProps) {
  return (
    <FlexWidget
      {...getLinkProps(url, [notice.title, notice.message])}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        paddingHorizontal: WIDGET_PADDING,
        paddingVertical: isTall ? WIDGET_PADDING : 0,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: toHexColor(palette.background),
      }}
    >
      {isTall && (
        <LineIcon name={notice.kind} size={24} color={palette.accent} />
      )}
      {isTall && <FlexWidget style={{ flex: 1 }} />}
      <FittedText
        text={notice.title}
        size={15}
        weight="600"
        color={palette.textPrimary}
      />
      <TextWidget
        text={notice.message}
        maxLines={isTall ? 4 : 2}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontSize: isTall ? 12 : 11,
          color: toHexColor(palette.textSecondary),
        }}
      />
    </FlexWidget>
  );
}

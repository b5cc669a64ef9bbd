import { getBridgeDisplay } from "@bascule/domain/display/bridgeDisplay";
import {
  formatSpokenStatus,
  getBridgeText,
} from "@bascule/domain/display/bridgeText";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { useTimeFormat } from "@/hooks/useMessages";

/** Tells a screen reader when the status changes while the screen is visible. */
export function useStatusAnnouncement(bridge: Bridge, nowMs: number): void {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();
  const display = getBridgeDisplay(bridge, nowMs);
  const previousStatusRef = useRef(display.status);

  const announceStatus = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    const text = getBridgeText(display, nowMs, timeFormat);
    AccessibilityInfo.announceForAccessibility(
      formatSpokenStatus(bridge.names[timeFormat.locale], text),
    );
  });

  useEffect(() => {
    if (display.status !== previousStatusRef.current) announceStatus();
    previousStatusRef.current = display.status;
  }, [display.status]);
}

import { fitCamera, type MapCamera } from "@bascule/domain/map/camera";
import {
  findCanalInView,
  getCalloutCamera,
  getCanalCamera,
  getSystemCamera,
  isUnderCallout,
} from "@bascule/domain/map/cameraPresets";
import { canSeparateByZooming } from "@bascule/domain/map/clustering";
import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import type { Bridge } from "@bascule/domain/schemas/bridge";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FeedBanner } from "@/app/shared/FeedBanner";
import { SeawayMap } from "@/app/shared/map/SeawayMap";
import { useMapSize } from "@/app/shared/map/useMapSize";
import { useVesselSheet } from "@/app/shared/map/useVesselSheet";
import { VesselSheet } from "@/app/shared/map/VesselSheet";
import { CanalSwitcher } from "@/components/CanalSwitcher";
import { TabScreen } from "@/components/TabScreen";
import { BORDER_WIDTH, SPACING } from "@/constants/theme";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import { BridgeCallout } from "./BridgeCallout";
import { LocationBanner } from "./LocationBanner";
import { MapControls } from "./MapControls";
import { useLinkedBridge } from "./useLinkedBridge";
import { useMapCamera } from "./useMapCamera";
import { useMapLocation } from "./useMapLocation";

/** The approximate height of the title and the tab bar, with their insets. */
const ESTIMATED_CHROME_HEIGHT = 200;

export function MapScreen() {
  const theme = useTheme();
  const navigation = useNavigation();
  const { tabs } = useMessages(COMMON_MESSAGES);
  const { width, height } = useWindowDimensions();
  const { size, onLayout } = useMapSize({
    width,
    height: height - ESTIMATED_CHROME_HEIGHT,
  });
  const cameraControls = useMapCamera(size);
  const { viewport, settledCamera } = cameraControls;
  const location = useMapLocation(cameraControls);
  const [selectedBridgeIds, setSelectedBridgeIds] = useState<string[]>([]);
  const vesselSheet = useVesselSheet();

  const closeCallout = () => setSelectedBridgeIds([]);

  function showArea(camera: MapCamera) {
    closeCallout();
    location.dismissNotice();
    cameraControls.moveCamera(camera);
  }

  function selectPin(bridges: Bridge[]) {
    if (canSeparateByZooming(bridges)) {
      showArea(fitCamera(bridges, viewport));
      return;
    }
    const [bridge] = bridges;
    if (bridge && isUnderCallout(bridge, settledCamera, viewport)) {
      showArea(getCalloutCamera(bridge, viewport, settledCamera.zoom));
    }
    setSelectedBridgeIds(bridges.map(({ id }) => id));
  }

  useLinkedBridge((bridge) => {
    showArea(getCalloutCamera(bridge, viewport));
    setSelectedBridgeIds([bridge.id]);
  });

  return (
    <TabScreen
      title={tabs.Map}
      action={
        <CanalSwitcher
          selectedCanalId={findCanalInView(settledCamera)}
          onSelect={(canalId) => showArea(getCanalCamera(canalId, viewport))}
        />
      }
    >
      <View
        style={[
          styles.map,
          { borderColor: theme.border, backgroundColor: theme.surface },
        ]}
        onLayout={onLayout}
      >
        <SeawayMap
          isInteractive
          size={size}
          camera={cameraControls.camera}
          settledCamera={settledCamera}
          selectedBridgeIds={selectedBridgeIds}
          onCameraSettled={cameraControls.setSettledCamera}
          onBackgroundPress={closeCallout}
          onSelectBridges={selectPin}
          onSelectVessel={vesselSheet.openSheet}
        />
        <View style={styles.overlay}>
          <View style={styles.banners}>
            <FeedBanner />
            {location.notice && (
              <LocationBanner
                notice={location.notice}
                onRetry={location.centerOnDriver}
              />
            )}
          </View>
          {selectedBridgeIds.length > 0 ? (
            <BridgeCallout
              bridgeIds={selectedBridgeIds}
              onSelectVessel={vesselSheet.openSheet}
              onClose={closeCallout}
            />
          ) : (
            <MapControls
              isLocating={location.isLocating}
              onShowSystem={() => showArea(getSystemCamera(viewport))}
              onCenterOnDriver={location.centerOnDriver}
            />
          )}
        </View>
      </View>
      <VesselSheet
        {...vesselSheet.sheetProps}
        onSelectBridge={(bridgeId) =>
          navigation.navigate("BridgeDetail", { bridgeId })
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderTopWidth: BORDER_WIDTH },
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
    gap: SPACING.sm,
    padding: SPACING.md,
    // Both maps put their data credit along the bottom edge.
    paddingBottom: SPACING.xxxl,
    pointerEvents: "box-none",
  },
  banners: { gap: SPACING.sm, pointerEvents: "box-none" },
});

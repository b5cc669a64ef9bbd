import { StackActions, useNavigation } from "@react-navigation/native";

import { CauseVesselRow } from "@/app/shared/map/CauseVesselRow";
import { useCauseVessel } from "@/app/shared/map/useCauseVessel";
import { useVesselSheet } from "@/app/shared/map/useVesselSheet";
import { VesselSheet } from "@/app/shared/map/VesselSheet";
import { Section } from "@/components/Section";

export function CauseVesselCard({ bridgeId }: { bridgeId: string }) {
  const navigation = useNavigation();
  const cause = useCauseVessel([bridgeId]);
  const { openSheet, sheetProps } = useVesselSheet();

  function showBridge(selectedBridgeId: string) {
    if (selectedBridgeId === bridgeId) return;
    navigation.dispatch(
      StackActions.push("BridgeDetail", { bridgeId: selectedBridgeId }),
    );
  }

  return (
    <>
      {cause && (
        <Section>
          <CauseVesselRow {...cause} onSelect={openSheet} />
        </Section>
      )}
      <VesselSheet {...sheetProps} onSelectBridge={showBridge} />
    </>
  );
}

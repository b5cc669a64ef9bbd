import { COMMON_MESSAGES } from "@bascule/domain/messages/commonMessages";
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import {
  BORDER_WIDTH,
  RADII,
  SCREEN_PADDING,
  SPACING,
} from "@/constants/theme";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useMessages } from "@/hooks/useMessages";
import { useTheme } from "@/hooks/useTheme";

import { useOpenSheetRegistration } from "./SheetProvider";

export type SheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, backdrop, drag and Android's back button. */
  onClose: () => void;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps) {
  // Screen readers use the close button, which is translated.
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetModal({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
}: SheetProps) {
  const theme = useTheme();
  const messages = useMessages(COMMON_MESSAGES);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isVisible, onClose);
  useOpenSheetRegistration(isVisible);

  useEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    modal?.present();
    return () => {
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isVisible]);

  function handleDismiss() {
    // `onClose` reports only a dismissal that `isVisible` did not cause.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height - insets.top - SPACING.xxl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={[
        styles.sheet,
        { backgroundColor: theme.background, borderColor: theme.border },
      ]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <View style={[styles.handle, { backgroundColor: theme.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" weight="bold">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="secondary" tone="secondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <RoundButton
              variant="filled"
              icon="close"
              label={messages.close}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * Mounts a new modal for each opening, because the library ignores `present`
 * on a modal that is still closing.
 */
export function Sheet(props: SheetProps) {
  const [wasVisible, setWasVisible] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  if (props.isVisible !== wasVisible) {
    setWasVisible(props.isVisible);
    if (props.isVisible) setOpeningCount(openingCount + 1);
  }
  return openingCount > 0 && <SheetModal key={openingCount} {...props} />;
}

const styles = StyleSheet.create({
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: BORDER_WIDTH,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
});

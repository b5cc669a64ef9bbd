// Replaces @gorhom/bottom-sheet in Jest, where no layout is measured and a
// sheet would never finish moving. The library's own mock is always open.
import {
  useEffect,
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type Ref,
} from "react";

export { ScrollView as BottomSheetScrollView } from "react-native";
export { Fragment as BottomSheetModalProvider } from "react";

type ModalProps = PropsWithChildren<{
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss: () => void;
}>;

const dismissCallbacks = new Set<() => void>();
const modalControls = {
  dismissAll: () => dismissCallbacks.forEach((dismiss) => dismiss()),
};

export function useBottomSheetModal() {
  return modalControls;
}

export function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  useEffect(() => {
    if (!isPresented) return;
    function dismiss() {
      setIsPresented(false);
      onDismiss();
    }
    dismissCallbacks.add(dismiss);
    return () => void dismissCallbacks.delete(dismiss);
  }, [isPresented, onDismiss]);
  return isPresented ? children : null;
}

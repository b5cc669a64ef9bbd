// Replaces @gorhom/bottom-sheet in Jest, where no layout is measured and a
// sheet would never finish moving. The library's own mock is always open.
import {
  useEffect,
  useId,
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";
import { create } from "zustand";

export { ScrollView as BottomSheetScrollView } from "react-native";

type ModalProps = PropsWithChildren<{
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss: () => void;
}>;

type PresentedSheet = { id: string; content: ReactNode; dismiss: () => void };

const usePresentedSheets = create<PresentedSheet[]>(() => []);

const modalControls = {
  dismissAll: () =>
    usePresentedSheets.getState().forEach((sheet) => sheet.dismiss()),
};

export function useBottomSheetModal() {
  return modalControls;
}

/** Like the library, renders each sheet's content outside its own screen. */
export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const sheets = usePresentedSheets();
  return (
    <>
      {children}
      {sheets.map(({ id, content }) => (
        <View key={id}>{content}</View>
      ))}
    </>
  );
}

export function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
  const id = useId();
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  useEffect(() => {
    if (!isPresented) return;
    function dismissSheet() {
      setIsPresented(false);
      onDismiss();
    }
    const sheet = { id, content: children, dismiss: dismissSheet };
    usePresentedSheets.setState((sheets) => [...sheets, sheet], true);
    return () =>
      usePresentedSheets.setState(
        (sheets) => sheets.filter((other) => other !== sheet),
        true,
      );
  }, [id, isPresented, children, onDismiss]);
  return null;
}

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

const ChangeOpenCountContext = createContext((_change: number) => {});

/** Draws sheets above `children`, which a screen reader skips while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openCount, changeOpenCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <ChangeOpenCountContext value={changeOpenCount}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </ChangeOpenCountContext>
  );
}

export function useOpenSheetRegistration(isOpen: boolean): void {
  const changeOpenCount = useContext(ChangeOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isOpen, changeOpenCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });

import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const toast = {
  showSuccess: (message: string) => presentToast("success", message),
  showError: (message: string) => presentToast("error", message),
};

function presentToast(type: "success" | "error", message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The result has a stable identity, so effects can depend on it. */
export function useToast(): typeof toast {
  return toast;
}

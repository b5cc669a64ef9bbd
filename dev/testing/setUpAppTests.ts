import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () =>
  jest.requireActual("./bottomSheetStandIn"),
);
// Metro bundles the source; the published build's worklets do not run.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual(
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  ),
);

setUpTests();

import plist from "@expo/plist";
import type { ConfigPlugin } from "expo/config-plugins";

import { withIosResource } from "./support/iosTargets";

/** CA92.1: the app's own defaults. 1C8F.1: defaults shared within its App Group. */
const USER_DEFAULTS_ACCESS = {
  NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
  NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
};

/** The install id and the push tokens. The location never leaves the phone. */
const COLLECTED_DEVICE_ID = {
  NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeDeviceID",
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    "NSPrivacyCollectedDataTypePurposeAppFunctionality",
  ],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [COLLECTED_DEVICE_ID],
  NSPrivacyAccessedAPITypes: [USER_DEFAULTS_ACCESS],
};

/** Declares our own code's use of data. `pod install` adds that of the libraries. */
export const withPrivacyManifests: ConfigPlugin = (config) =>
  withIosResource(
    { ...config, ios: { ...config.ios, privacyManifests: PRIVACY_MANIFEST } },
    {
      target: "extension",
      fileName: "PrivacyInfo.xcprivacy",
      fileType: "text.xml",
      contents: plist.build(PRIVACY_MANIFEST),
    },
  );

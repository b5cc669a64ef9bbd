import path from "node:path";

import { MINUTE_MS } from "@bascule/domain/time/durations";
import {
  AndroidConfig,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from "expo/config-plugins";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { ANDROID_WIDGET_NAME } from "../../widgets/android/androidWidgetName";
import type { BuildSettings } from "../buildSettings";
import {
  withAndroidResources,
  withAndroidStrings,
} from "../support/androidApp";
import {
  withCatalogStrings,
  withExtensionPlist,
  withGeneratedSwiftFile,
  withSwiftFiles,
  withWidgetBundleEntries,
} from "../support/iosTargets";
import {
  BRIDGE_CHOICE_NAMES,
  buildBridgeChoiceSource,
} from "./bridgeChoiceSource";
import { listDisplayCoreSources, listSwiftSources } from "./displayCoreSources";
import { WIDGET_MESSAGES } from "./widgetMessages";

const LABEL_RESOURCE_NAME = "bridge_widget_label";
/** The name that react-native-android-widget gives the description. */
const DESCRIPTION_RESOURCE_NAME = `widget_${ANDROID_WIDGET_NAME.toLowerCase()}_description`;

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: ANDROID_WIDGET_NAME,
      label: `@string/${LABEL_RESOURCE_NAME}`,
      description: WIDGET_MESSAGES.bridgeDescription.en,
      previewImage:
        "./plugins/widgets/android/res/drawable/bridgewidget_preview.png",
      minWidth: "130dp",
      minHeight: "50dp",
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      widgetFeatures: "reconfigurable",
      // The system's minimum. It restarts the updates after a reboot.
      updatePeriodMillis: 30 * MINUTE_MS,
    },
  ],
};

const withIosWidgets: ConfigPlugin<BuildSettings> = (config, { apiUrl }) => {
  const target = "extension";
  config = withSwiftFiles(config, {
    target,
    sourcePaths: [
      ...listDisplayCoreSources(),
      ...listSwiftSources("widgetExtension"),
    ],
  });
  config = withGeneratedSwiftFile(config, {
    target,
    fileName: "BridgeChoice.swift",
    contents: buildBridgeChoiceSource(),
  });
  config = withCatalogStrings(config, {
    target,
    strings: [...Object.values(WIDGET_MESSAGES), ...BRIDGE_CHOICE_NAMES],
  });
  // WidgetKit push. Distribution signing replaces the value, as it does the app's.
  config = withExtensionPlist(config, {
    file: "entitlements",
    values: { "aps-environment": "development" },
  });
  if (apiUrl?.startsWith("http:")) {
    // The extension does not inherit the app's exception for a development server.
    config = withExtensionPlist(config, {
      file: "info",
      values: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    });
  }
  return withWidgetBundleEntries(config, ["BridgeWidget", "FollowsWidget"]);
};

const withAndroidWidget: ConfigPlugin = (config) => {
  // The library marks its description as untranslatable, so ours replaces it.
  config = withStringsXml(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Strings.removeStringItem(
      DESCRIPTION_RESOURCE_NAME,
      modConfig.modResults,
    );
    return modConfig;
  });
  config = withAndroidStrings(config, {
    fileName: "bridge_widget.xml",
    strings: {
      [LABEL_RESOURCE_NAME]: WIDGET_MESSAGES.bridgeName,
      [DESCRIPTION_RESOURCE_NAME]: WIDGET_MESSAGES.bridgeDescription,
    },
  });
  config = withAndroidResources(config, path.join(__dirname, "android/res"));
  return withPlugins(config, [
    ["react-native-android-widget", ANDROID_WIDGET_OPTIONS],
  ]);
};

/** Adds the iOS widgets to expo-widgets' extension, and declares the Android widget. */
export const withWidgets: ConfigPlugin<BuildSettings> = (config, settings) =>
  withAndroidWidget(withIosWidgets(config, settings));

import {
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import { z } from "zod";

import { withCatalogStrings, withSwiftFiles } from "../support/iosTargets";
import { listSwiftSources } from "../widgets/displayCoreSources";
import { NOT_SET_UP_MESSAGE } from "./carMessages";
import { listCarPlayCoreSources } from "./carSources";

const CAR_SCENE = {
  UISceneClassName: "CPTemplateApplicationScene",
  UISceneConfigurationName: "CarPlay",
  UISceneDelegateClassName: "CarPlaySceneDelegate",
};

/** What expo-build-properties writes for the phone's scene. */
const sceneManifestSchema = z.object({
  UISceneConfigurations: z.record(z.string(), z.json()),
});

const withCarScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    const { UISceneConfigurations } = sceneManifestSchema.parse(
      modResults.UIApplicationSceneManifest,
    );
    modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [CAR_SCENE],
      },
    };
    return modConfig;
  });

/** Signing fails unless Apple has granted the entitlement to the team. */
export const withCarPlay: ConfigPlugin = (config) => {
  config = withCarScene(config);
  config = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["com.apple.developer.carplay-driving-task"] = true;
    return modConfig;
  });
  config = withSwiftFiles(config, {
    target: "app",
    sourcePaths: [...listCarPlayCoreSources(), ...listSwiftSources("carPlay")],
  });
  return withCatalogStrings(config, {
    target: "app",
    strings: [NOT_SET_UP_MESSAGE],
  });
};

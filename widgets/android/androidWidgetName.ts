/** The name of the provider class that the config plugin generates. */
export const ANDROID_WIDGET_NAME = "BridgeWidget";

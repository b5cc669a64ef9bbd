import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { lazy, useEffect, useState } from "react";

import { BasculeApp } from "@/app/BasculeApp";
import type { AppServices } from "@/services/appServices";

import { connectDevice } from "./control/connectDevice";
import { createStandInServices } from "./standIns/standInServices";
import { loadStoredDevice } from "./standIns/storedDevice";

// Loaded on demand, because maplibre-gl needs a DOM when it is imported.
const MapCanvas = lazy(async () => ({
  default: (await import("./standIns/BrowserMapCanvas")).BrowserMapCanvas,
}));

async function createServices(): Promise<AppServices> {
  const controlUrl =
    globalThis.controlUrl ?? process.env.EXPO_PUBLIC_CONTROL_URL;
  if (!controlUrl) {
    throw new Error("EXPO_PUBLIC_CONTROL_URL is not set; use `npm run dev`.");
  }
  const device = await loadStoredDevice();
  globalThis.simulatedDevice = device;
  connectDevice(device, controlUrl);
  return createStandInServices({
    device,
    apiUrl: `${controlUrl}/api`,
    MapCanvas,
  });
}

const servicesPromise = createServices();

function DevelopmentApp() {
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);
  return services && <BasculeApp services={services} />;
}

registerRootComponent(DevelopmentApp);

import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { InertMapCanvas } from "@/dev/standIns/InertMapCanvas";
import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
} from "@/dev/testing/renderApp";
import type { MapCanvasProps } from "@/services/map/mapCanvas";

/** Pins cluster by screen distance, and Jest's default window is a tablet's. */
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Launches the app on the Map tab. The default driver is near Carlton St. */
export async function renderMap(options: RenderAppOptions = {}) {
  Dimensions.set({ window: PHONE_WINDOW });
  const app = await renderApp({ url: "bascule://map", ...options });
  await advanceTime(0);
  return app;
}

export function getMapCamera(): MapCanvasProps["camera"] {
  return screen.UNSAFE_getByType(InertMapCanvas).props.camera;
}

import { randomUUID } from "node:crypto";

import type { Bridge } from "@bascule/domain/schemas/bridge";
import type { FeedEvent, Snapshot } from "@bascule/domain/schemas/feed";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createStore } from "zustand/vanilla";

import { BasculeApp } from "@/app/BasculeApp";
import type { AppServices } from "@/services/appServices";
import { observeStore } from "@/services/observable";

import { buildSnapshot, TEST_NOW_MS } from "../builders/domainBuilders";
import { InertMapCanvas } from "../standIns/InertMapCanvas";
import {
  createMemoryStorage,
  type MemoryStorage,
} from "../standIns/memoryStorage";
import {
  createScriptedFeed,
  type ScriptedFeed,
} from "../standIns/scriptedFeed";
import {
  createSimulatedDevice,
  type DeviceState,
} from "../standIns/simulatedDevice";
import { restrictToOnline } from "../standIns/simulatedNetwork";
import { createStandInInstallApi } from "../standIns/standInInstallApi";
import { createStandInPushGateway } from "../standIns/standInPushGateway";
import { createStandInServices } from "../standIns/standInServices";

/** Long enough for a sheet or a screen transition to finish. */
const TRANSITION_DURATION_MS = 1000;

export type RenderAppOptions = {
  /** Passed to `buildSnapshot`: omitted bridges are open. */
  snapshot?: Partial<Snapshot>;
  device?: Partial<DeviceState>;
  feedFault?: ScriptedFeed["fault"];
  storage?: MemoryStorage;
  services?: Partial<AppServices>;
  /** The deep link that launches the app. */
  url?: string;
  /** How long the system takes to report `url`. */
  urlDelayMs?: number;
};

/** Runs the fake timers and every promise that they settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control and lets its effects and transitions finish. */
export async function pressControl(
  name: string | RegExp,
  role = "button",
): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime(TRANSITION_DURATION_MS);
}

async function applyChange(change: () => void): Promise<void> {
  await act(async () => change());
  await advanceTime(0);
}

function stubLinking() {
  const listeners = new Set<(event: { url: string }) => void>();
  jest
    .spyOn(Linking, "addEventListener")
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      const subscription = { remove: () => void listeners.delete(listener) };
      return subscription as ReturnType<typeof Linking.addEventListener>;
    });
  return (url: string) => listeners.forEach((listener) => listener({ url }));
}

async function launchApp(
  services: AppServices,
  { url, urlDelayMs }: Pick<RenderAppOptions, "url" | "urlDelayMs">,
) {
  jest.spyOn(Linking, "getInitialURL").mockImplementation(async () => {
    if (urlDelayMs) {
      await new Promise((resolve) => setTimeout(resolve, urlDelayMs));
    }
    return url ?? null;
  });
  render(<BasculeApp services={services} />);
  await applyChange(() => {});
}

/** Renders the whole app on stand-ins, with fake timers at `TEST_NOW_MS`. */
export async function renderApp(options: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  const device = createSimulatedDevice({
    platform: Platform.OS === "android" ? "android" : "ios",
    ...options.device,
  });
  const feed = createScriptedFeed(buildSnapshot(options.snapshot), Date.now);
  feed.fault = options.feedFault ?? null;
  const storage = options.storage ?? createMemoryStorage();
  const installApi = createStandInInstallApi(device);
  const foregroundStore = createStore(() => true);
  const emitUrl = stubLinking();
  const services: AppServices = {
    ...createStandInServices({
      device,
      apiUrl: "http://127.0.0.1",
      MapCanvas: InertMapCanvas,
    }),
    generateId: randomUUID,
    storage,
    isForeground: observeStore(foregroundStore, (isForeground) => isForeground),
    feedSource: restrictToOnline(device, feed),
    pushGateway: createStandInPushGateway(device, installApi),
    ...options.services,
  };
  await launchApp(services, options);

  return {
    device,
    feed,
    storage,
    installApi,
    services,
    emitEvent: (event: FeedEvent) => applyChange(() => feed.emit(event)),
    updateBridge: (bridge: Bridge) =>
      applyChange(() => feed.emit({ type: "bridge.updated", bridge })),
    updateDevice: (state: Partial<DeviceState>) =>
      applyChange(() => device.setState(state)),
    setForeground: (isForeground: boolean) =>
      applyChange(() => foregroundStore.setState(isForeground)),
    openUrl: (url: string) => applyChange(() => emitUrl(url)),
    /** Ends the app and launches it again on the same device and storage. */
    async restart(url?: string) {
      screen.unmount();
      await launchApp(services, { url });
    },
  };
}

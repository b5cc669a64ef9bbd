import { deliverPush } from "../standIns/deliverPush";
import type { SimulatedDevice } from "../standIns/simulatedDevice";
import type { DeviceCommand } from "./deviceMessages";

const RECONNECT_DELAY_MS = 2000;

/** Reports the state of `device` to the control server and applies its commands. */
export function connectDevice(
  device: SimulatedDevice,
  controlUrl: string,
): void {
  const socket = new WebSocket(`${controlUrl.replace(/^http/, "ws")}/device`);

  function reportState(): void {
    if (socket.readyState === WebSocket.OPEN)
      socket.send(JSON.stringify(device.getState()));
  }
  const unsubscribe = device.subscribe(reportState);

  socket.onopen = reportState;
  socket.onmessage = ({ data }) => {
    const command: DeviceCommand = JSON.parse(data);
    if (command.type === "update") device.setState(command.changes);
    else deliverPush(device, command.delivery);
  };
  socket.onclose = () => {
    unsubscribe();
    setTimeout(() => connectDevice(device, controlUrl), RECONNECT_DELAY_MS);
  };
}

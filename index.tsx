import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { BasculeApp } from "@/app/BasculeApp";
import { getApiUrl } from "@/config/apiUrl";
import { createDeviceServices } from "@/services/deviceServices";
import { registerNotificationTask } from "@/services/push/deviceNotificationTask";
import { registerAndroidWidgets } from "@/services/widgets/deviceAndroidWidgets";

void SplashScreen.preventAutoHideAsync();

// The system also runs these tasks when the app has no window.
registerNotificationTask();
registerAndroidWidgets();

const services = createDeviceServices(getApiUrl());

function DeviceApp() {
  return <BasculeApp services={services} />;
}

registerRootComponent(DeviceApp);

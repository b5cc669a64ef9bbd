// On iOS the widget extension fetches, and WidgetReloadSubscriber.swift handles
// the push, so JavaScript has nothing to register or refresh.

export function registerAndroidWidgets(): void {}

export async function refreshAndroidWidgets(): Promise<void> {}

import { pressControl, renderApp } from "@/dev/testing/renderApp";

test("Clear my data deletes an install that only a widget registered", async () => {
  const app = await renderApp({ url: "bascule://settings" });
  const storedText = await app.storage.getItem("bascule.install");
  const { installId } = JSON.parse(storedText!).state;
  await app.installApi.register(installId, "widget-token", "en");
  await pressControl(/^Clear my data/);
  await pressControl("Clear");
  expect(app.installApi.installs.size).toBe(0);
});

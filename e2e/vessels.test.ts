import { readScreenWith } from "./support/actions";
import { startSystem, stopSystem } from "./support/system";

afterEach(stopSystem);

test("tapping the vessel that causes a closure shows its name, speed and position time", async () => {
  const { page, launchApp } = await startSystem("vessel-cause");
  await launchApp("/bridge/carlton-st");
  await page.getByRole("button", { name: "Northern Lark" }).click();
  await readScreenWith(page, "Last position");

  const sheetText = await page.getByRole("dialog").innerText();
  expect(sheetText).toContain("Northern Lark");
  expect(sheetText).toContain("5.2 knots");
  expect(sheetText).toContain("08:14");
});

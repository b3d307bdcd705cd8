import { readFile } from "node:fs/promises";

import { expect, test } from "./index.mjs";

const cardOf = (page, name) => page.getByRole("region", { name, exact: true });

test.beforeEach(({ page, stage }) => page.goto(stage.simulatorUrl));

test("the simulator's page draws a panel as it changes", async ({
  page,
  school,
}) => {
  const card = cardOf(page, "Room 4");
  await expect(card.getByRole("strong")).toHaveText("HDMI 1");

  school.panel("Room 4").change({ input: "vga", volume: 35, freeze: true });
  await expect(card.getByRole("strong")).toHaveText("VGA");
  await expect(card.getByText("Volume 35")).toBeVisible();
  await expect(card.getByText("Frozen")).toBeVisible();

  school.panel("Room 4").switchOff();
  await expect(card.getByText("Off", { exact: true })).toBeVisible();
});

test("the simulator's page works buttons, faults and Wi-Fi", async ({
  page,
  stage,
  school,
}) => {
  const card = cardOf(page, "Room 4");
  const panel = school.panel("Room 4");
  await card.getByText("Panel buttons").click();
  await card.getByRole("combobox", { name: "Input" }).selectOption("HDMI 2");
  await card.getByRole("slider", { name: "Volume" }).fill("61");
  await expect
    .poll(() => panel.values)
    .toMatchObject({ input: "hdmi2", volume: 61 });

  await card.getByText(/^Faults/).click();
  await card.getByRole("switch", { name: "Echoes commands" }).click();
  await card.getByLabel("Refuses opcodes").fill("81, 555 2");
  await expect
    .poll(() => panel.faults)
    .toMatchObject({ echo: true, refuse: ["81", "555 2"] });
  await card.getByRole("button", { name: "Clear faults" }).click();
  await expect(card.getByLabel("Refuses opcodes")).toHaveValue("");

  await page.getByRole("switch", { name: "Wi-Fi" }).click();
  await expect.poll(() => stage.network.state.local).toBe(false);
});

test("the simulator's page offers links and a CSV file", async ({ page }) => {
  const link =
    "boardwand://monitor?name=Room%204&ip=192.168.1.40&port=23&mac=02005E100028&group=Main%20building";
  await expect(cardOf(page, "Room 4").getByRole("link")).toHaveAttribute(
    "href",
    `/#link=${encodeURIComponent(link)}`,
  );

  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download all as CSV" }).click();
  const rows = (await readFile(await (await download).path(), "utf8"))
    .trim()
    .split("\r\n");
  expect(rows).toHaveLength(7);
  expect(rows[0]).toBe("name,ip,port,mac,group");
  expect(rows).toContain(
    "Room 4,192.168.1.40,23,02:00:5E:10:00:28,Main building",
  );
});

import { SMALL_PHONE } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";

test.use({ viewport: SMALL_PHONE });

test("the preview says why nothing is ticked, and one tap takes the file's names", async ({
  app,
  page,
  phone,
}) => {
  const [two, four] = await phone.open({ monitors: ["Room 2", "Room 4"] });
  await app.tap("Settings", "Import");
  await app.chooseFile(
    `Art,${two.host},${two.mac}\nMusic,${four.host},${four.mac}\nlaptop,192.168.1.200,02005e770001`,
  );
  await app.expectText("so none is ticked", "1 new row starts unticked");
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);

  await app.tap("Use the file’s names", "Keep the saved names");
  await expect(app.button("Import 0 monitors")).toBeDisabled();
  await app.tap("Use the file’s names", "Import 2 monitors");
  await expect(app.row(".*")).toHaveText([/Art/, /Music/]);
});

const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { ROOT, read, run } = require("./project");

const MAIN_ACTIVITY = "android/app/src/main/java/app/boardwand/MainActivity.kt";

let copy;

const prebuild = (...flags) =>
  run(
    "expo",
    ["prebuild", "--platform", "android", "--no-install", ...flags],
    copy,
  );

// In a copy, because it writes android/ and may edit package.json.
beforeAll(async () => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), "boardwand-prebuild-"));
  for (const file of ["package.json", "app.config.js"]) {
    fs.copyFileSync(path.join(ROOT, file), path.join(copy, file));
  }
  for (const folder of ["assets", "node_modules"]) {
    fs.symlinkSync(
      path.join(ROOT, folder),
      path.join(copy, folder),
      "junction",
    );
  }
  await prebuild();
});

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

test("a restored activity drops its old link before Expo reads it", () => {
  expect(read(copy, MAIN_ACTIVITY)).toMatch(
    /fun onCreate\([^}]+intent\.data = null[^}]+super\.onCreate\(/,
  );
});

test("generating the project again does not repeat that edit", async () => {
  await prebuild("--no-clean");
  expect(read(copy, MAIN_ACTIVITY).match(/val fromRecents/g)).toHaveLength(1);
});

const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { expo, readJson } = require("./project");

// The Hermes compiler has no build for Linux on Arm.
const COMPILES = process.platform !== "linux" || process.arch === "x64";

let output;
let bundle;
/** Every file in the bundle, from the project's root. */
let sources;

beforeAll(async () => {
  output = fs.mkdtempSync(path.join(os.tmpdir(), "boardwand-export-"));
  await expo(
    "export",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    output,
    ...(COMPILES ? [] : ["--no-bytecode"]),
  );
  bundle = path.join(
    output,
    readJson(output, "metadata.json").fileMetadata.android.bundle,
  );
  sources = readJson(`${bundle}.map`).sources.map((source) =>
    source.replaceAll("\\", "/").replace(/^\//, ""),
  );
});

afterAll(() => fs.rmSync(output, { recursive: true, force: true }));

(COMPILES ? test : test.skip)("Hermes compiles it all to under 5.5 MB", () => {
  expect(fs.statSync(bundle).size).toBeLessThan(5_500_000);
});

test.each([
  "index.js",
  "src/App.jsx",
  "src/device/network.js",
  "src/monitor/link/MonitorLink.js",
  "node_modules/react-native-tcp-socket/src/Socket.js",
  "node_modules/react-native-udp/src/UdpSocket.js",
  "node_modules/react-native-get-random-values/index.js",
])("the bundle holds %s", (file) => {
  expect(sources).toContain(file);
});

test("the bundle holds nothing from dev/, test/ or scripts/", () => {
  expect(sources.filter((file) => /^(dev|test|scripts)\//.test(file))).toEqual(
    [],
  );
});

test("the bundle holds none of the preview's libraries", () => {
  const preview = /node_modules\/(react-native-web|react-dom|ws)\//;
  expect(sources.filter((file) => preview.test(file))).toEqual([]);
});

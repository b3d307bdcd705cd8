const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, XML } = require("expo/config-plugins");

const { ROOT, expo, linkedLibraries, read, readJson } = require("./project");

const { getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");

let config;
let android;
let libraries;

beforeAll(async () => {
  config = JSON.parse(await expo("config", "--type", "introspect", "--json"));
  android = config._internal.modResults.android;
  libraries = await linkedLibraries();
});

test("the app is Boardwand, for Android, at the package's version", () => {
  expect(config).toMatchObject({
    name: "Boardwand",
    platforms: ["android"],
    version: readJson("package.json").version,
  });
});

test("every picture that the config names is there", () => {
  const pictures = new Set(
    JSON.stringify(config).match(/assets\/[\w-]+\.png/g),
  );
  expect(pictures.size).toBe(5);
  expect(
    [...pictures].filter((file) => !fs.existsSync(path.join(ROOT, file))),
  ).toEqual([]);
});

test("the sockets' Java is linked in", () => {
  expect(libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(["react-native-tcp-socket", "react-native-udp"]),
  );
});

test("with the libraries' manifests merged in, only the camera brings a prompt", async () => {
  const manifests = await Promise.all(
    libraries
      .map(({ sourceDir }) =>
        path.join(sourceDir, "src/main/AndroidManifest.xml"),
      )
      .filter((file) => fs.existsSync(file))
      .map((file) => XML.readXMLAsync({ path: file })),
  );
  const entries = [android.manifest, ...manifests].flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const removed = entries
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(nameOf);
  const asked = new Set(
    entries.map(nameOf).filter((name) => !removed.includes(name)),
  );

  expect([...asked].sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "CHANGE_WIFI_MULTICAST_STATE",
    "INTERNET",
  ]);
});

test("a device needs no camera", () => {
  expect(
    android.manifest.manifest["uses-feature"].map(({ $ }) => Object.values($)),
  ).toEqual([
    ["android.hardware.camera", "false"],
    ["android.hardware.camera.autofocus", "false"],
  ]);
});

test("no library brings ML Kit, which reports usage, into a release", () => {
  const lines = libraries.flatMap(({ sourceDir }) =>
    fs
      .readdirSync(sourceDir)
      .filter((file) => file.startsWith("build.gradle"))
      .flatMap((file) => read(sourceDir, file).split("\n")),
  );
  const uses = lines.filter((line) => /mlkit|code-scanner/.test(line));
  expect(uses.filter((line) => !/^\s*debug/.test(line))).toEqual([]);
});

test("Gradle has the memory for a release build", () => {
  expect(
    android.gradleProperties.filter(({ key }) => key === "org.gradle.jvmargs"),
  ).toMatchObject([{ value: "-Xmx4096m -XX:MaxMetaspaceSize=1024m" }]);
});

test("cloud backup is off", () => {
  const { $ } = getMainApplicationOrThrow(android.manifest);
  expect($["android:allowBackup"]).toBe("false");
});

test("a camera can open boardwand: links, and no others, in the running app", () => {
  const activity = getMainActivityOrThrow(android.manifest);
  const filters = activity["intent-filter"]
    .filter(({ data }) => data)
    .map(({ action, category, data }) =>
      [...action, ...category, ...data].flatMap(({ $ }) => Object.values($)),
    );

  expect(filters).toEqual([
    [
      "android.intent.action.VIEW",
      "android.intent.category.DEFAULT",
      "android.intent.category.BROWSABLE",
      "boardwand",
    ],
  ]);
  expect(activity.$["android:launchMode"]).toBe("singleTask");
});

test("the target is below 37, where connects need ACCESS_LOCAL_NETWORK declared and requested", () => {
  const override = android.gradleProperties.find(
    ({ key }) => key === "android.targetSdkVersion",
  );
  const [, standard] = read(
    "node_modules/react-native/gradle/libs.versions.toml",
  ).match(/^targetSdk = "(\d+)"/m);
  expect(Number(override?.value ?? standard)).toBeLessThan(37);
});

const { execFile } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { promisify } = require("node:util");

const ROOT = path.resolve(__dirname, "../..");

const read = (...parts) =>
  fs.readFileSync(path.resolve(ROOT, ...parts), "utf8");
const readJson = (...parts) => JSON.parse(read(...parts));

async function run(command, args, cwd = ROOT) {
  const { bin } = readJson("node_modules/expo/package.json");
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, "node_modules/expo", bin[command]), ...args],
    {
      cwd,
      maxBuffer: Infinity,
      env: {
        ...process.env,
        // Jest's own values would make Babel compile the app for a test.
        NODE_ENV: "production",
        JEST_WORKER_ID: undefined,
        // Otherwise Expo calls its servers, and may broadcast on the network.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  );
  return stdout;
}

const expo = (...args) => run("expo", args);

/** `{ name, sourceDir }` for every library that Gradle will compile in. */
async function linkedLibraries() {
  const [{ modules }, { dependencies }] = await Promise.all(
    ["resolve", "react-native-config"].map(async (command) =>
      JSON.parse(
        await run("expo-modules-autolinking", [
          command,
          "--platform",
          "android",
          "--json",
        ]),
      ),
    ),
  );
  return [
    ...modules.flatMap(({ packageName, projects = [] }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDir })),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDir: platforms.android.sourceDir,
    })),
  ];
}

module.exports = { ROOT, expo, linkedLibraries, read, readJson, run };

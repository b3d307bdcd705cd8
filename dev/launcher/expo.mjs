import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const PROJECT = fileURLToPath(new URL("..", import.meta.url));
// Run by Node itself, as Windows can start the `expo` command only through a shell.
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

// Without these Expo calls its own servers and announces itself on the network.
const QUIET = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  BROWSER: "none",
};

/** Runs an Expo command on the preview's project. */
export function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT,
    env: { ...process.env, ...QUIET, ...env },
    stdio,
  });
}

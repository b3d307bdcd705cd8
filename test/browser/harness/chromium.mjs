import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
  // The installers for macOS and Windows leave PATH alone.
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:/Program Files/Google/Chrome/Application/chrome.exe",
];

const STAY_ON_LOOPBACK = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-domain-reliability",
  "--disable-sync",
  "--no-pings",
  "--no-proxy-server",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
];

function findChromium() {
  const chosen = process.env.CHROMIUM;
  const found = (chosen ? [chosen] : CANDIDATES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  throw new Error(
    chosen
      ? `CHROMIUM is set to "${chosen}", which is not a program that can be run.`
      : "The browser tests need Chromium or Chrome. Install one, or set CHROMIUM to its path.",
  );
}

/** Options for Playwright's `chromium.launch`. */
export function launchOptions() {
  return { executablePath: findChromium(), args: STAY_ON_LOOPBACK };
}

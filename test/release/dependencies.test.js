const { read, readJson } = require("./project");

const { dependencies, devDependencies } = readJson("package.json");
const declared = { ...dependencies, ...devDependencies };
const installed = (name) =>
  readJson("node_modules", name, "package.json").version;

/** The SDK's ranges are exact, or start with ~ or ^. */
function isWithin(range, version) {
  const lowest = range.replace(/^[~^]/, "");
  const fixedParts = { "^": 1, "~": 2 }[range[0]] ?? 3;
  const line = (text) => text.split(".", fixedParts).join(".");
  return (
    line(version) === line(lowest) &&
    version.localeCompare(lowest, "en", { numeric: true }) >= 0
  );
}

test("Expo is at SDK 57", () => {
  expect(installed("expo")).toMatch(/^57\./);
});

const PINNED = {
  "react-native-tcp-socket": "6.4.7",
  "react-native-udp": "4.1.7",
  // The SDK's own 4.5.1 can lose an open sheet while the app is in the background.
  "react-native-reanimated": "4.5.5",
  "react-test-renderer": installed("react"),
};

test.each(
  Object.entries(
    readJson("node_modules/expo/bundledNativeModules.json"),
  ).filter(([name]) => name in declared && !(name in PINNED)),
)("%s is within the SDK's %s", (name, range) => {
  expect(isWithin(range, installed(name))).toBe(true);
});

test.each(Object.entries(PINNED))("%s is pinned at %s", (name, version) => {
  expect([declared[name], installed(name)]).toEqual([version, version]);
});

test("Reanimated's build accepts these versions of React Native and worklets", () => {
  const line = (name) => installed(name).split(".", 2).join(".");
  const { fabric } = readJson(
    "node_modules/react-native-reanimated/compatibility.json",
  );
  expect(fabric[`${line("react-native-reanimated")}.x`]).toEqual({
    "react-native": expect.arrayContaining([line("react-native")]),
    "react-native-worklets": expect.arrayContaining([
      `${line("react-native-worklets")}.x`,
    ]),
  });
});

describe("the TCP library's Java is patched", () => {
  const JAVA =
    "node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket";

  test.each([
    ["each connect has a thread", "Module", "Executors.newCachedThreadPool()"],
    [
      "a late write is reported",
      "Module",
      "tcpEvtListener.onWritten(cId, msgId,",
    ],
    ["the timer pool is shut down", "Module", "exec.shutdownNow()"],
    ["each thread has its network", "Module", "ThreadLocal<Network> network"],
    ["a reset is heard", "Client", "volatile boolean closed = false"],
  ])("%s", (_effect, file, line) => {
    expect(read(JAVA, `TcpSocket${file}.java`)).toContain(line);
  });
});

import {
  concernsOf,
  otherSubnetTest,
  wakeObstacle,
} from "@/src/utils/monitors/concerns";
import { newMonitor } from "@/src/utils/monitors/record";
import { wakeAddressReaches } from "@/src/utils/network/address";
import { DAY_MS } from "@/src/utils/time/format";

const HALL = newMonitor({
  name: "Hall",
  host: "192.168.1.9",
  mac: "02:00:5E:00:00:09",
});
const ELSEWHERE = { host: "192.168.20.4" };
const onOtherSubnet = otherSubnetTest({
  address: "192.168.1.2",
  netmask: "255.255.255.0",
});

const room = (fields) =>
  newMonitor({
    name: "Room 4",
    host: "192.168.1.4",
    mac: "02:00:5E:00:00:04",
    ...fields,
  });

const silentFor = (days) => ({
  status: "noAnswer",
  answeredAt: DAY_MS,
  at: (1 + days) * DAY_MS,
});

test.each([
  [{}, null, []],
  [{ mac: null }, null, ["noMac"]],
  [{ mac: null }, { status: "on", standbyMode: "active" }, []],
  [{ mac: null }, { status: "standby" }, []],
  [ELSEWHERE, null, []],
  [ELSEWHERE, { status: "on", standbyMode: "eco" }, ["otherSubnet"]],
  [ELSEWHERE, { status: "switchedOff", standbyMode: "active" }, []],
  [
    { ...ELSEWHERE, wakeAddress: "192.168.20.255" },
    { status: "on", standbyMode: "eco" },
    [],
  ],
  [
    { host: "192.168.30.4", wakeAddress: "192.168.20.255" },
    null,
    ["wrongWakeAddress"],
  ],
  [{ wakeAddress: "192.168.20.255" }, null, ["wrongWakeAddress"]],
  [{ wakeAddress: "192.168.20.255" }, { status: "standby" }, []],
  [
    { wakeAddress: "255.255.255.255" },
    { status: "on", standbyMode: "eco" },
    [],
  ],
  [
    { ...ELSEWHERE, wakeAddress: "255.255.255.255" },
    { status: "on", standbyMode: "eco" },
    ["otherSubnet"],
  ],
  [{}, { status: "standby", otherMac: HALL.mac }, ["savedPanel"]],
  [{}, { status: "otherPanel", otherMac: "02:00:5E:00:00:77" }, ["otherPanel"]],
  [{ host: HALL.host }, null, ["sameAddress"]],
  [{ host: HALL.host, deviceId: 2 }, null, []],
  [
    { mac: HALL.mac },
    { status: "on", overheating: true },
    ["overheating", "sameMac"],
  ],
  [{}, silentFor(6.9), []],
  [{}, silentFor(7), ["silent"]],
  [{}, { status: "noAnswer", silentSince: DAY_MS, at: 8 * DAY_MS }, ["silent"]],
])(
  "a monitor with %j, found %j, has the concerns %j",
  (fields, finding, codes) => {
    const monitor = room(fields);
    const site = { monitors: [HALL, monitor], onOtherSubnet };
    expect(concernsOf(monitor, finding, site).map(({ code }) => code)).toEqual(
      codes,
    );
  },
);

test("before Power off, an unknown standby mode counts as Eco", () => {
  expect(wakeObstacle(room(ELSEWHERE), null, { onOtherSubnet })).toBe(
    "otherSubnet",
  );
});

test.each([
  ["192.168.20.255", "192.168.20.4", true],
  ["192.168.20.255", "192.168.30.4", false],
  ["192.168.20.255", "192.168.19.4", false],
  ["192.168.23.255", "192.168.20.4", true],
  ["192.168.20.127", "192.168.20.4", true],
  ["192.168.20.127", "192.168.20.130", false],
  ["10.255.255.255", "10.1.2.3", true],
  ["192.168.20.4", "192.168.20.4", true],
  ["192.168.20.5", "192.168.20.4", false],
  ["255.255.255.255", "192.168.20.4", false],
  [null, "192.168.20.4", false],
])("the wake address %s reaches %s: %s", (wakeAddress, host, reaches) => {
  expect(wakeAddressReaches(wakeAddress, host)).toBe(reaches);
});

import { draftOf, readDraft } from "@/src/utils/monitors/draft";
import { isNameTaken } from "@/src/utils/monitors/fields";
import { newMonitor, revisedMonitor } from "@/src/utils/monitors/record";
import {
  isOnOtherSubnet,
  isSubnetBroadcast,
} from "@/src/utils/network/address";

const MAC = "02:00:5E:10:00:2A";
const read = (fields) =>
  readDraft({ ...draftOf(), name: "Room 4", host: "192.168.1.40", ...fields });

test("a name and an address are enough", () => {
  expect(read({}).values).toEqual({
    name: "Room 4",
    host: "192.168.1.40",
    port: 23,
    mac: null,
    group: null,
    deviceId: 0,
    wakeAddress: null,
    note: null,
  });
});

test.each([
  [{ name: "  Room \t 4\n" }, { name: "Room 4" }],
  [{ name: "é".repeat(40).normalize("NFD") }, { name: "é".repeat(40) }],
  [{ host: " 192.168.1.40\u00A0" }, { host: "192.168.1.40" }],
  [{ host: "192.168.001.040" }, { host: "192.168.1.40" }],
  [{ host: "192,168,1,40" }, { host: "192.168.1.40" }],
  [{ host: "192. 168. 1. 40" }, { host: "192.168.1.40" }],
  [{ host: "\u200E192.168.1.40" }, { host: "192.168.1.40" }],
  [{ host: "192.168.1.40:4023" }, { host: "192.168.1.40", port: 4023 }],
  [{ host: "192.168.1.40:4023", port: "4023" }, { port: 4023 }],
  [{ host: "192.168.1.40:" }, { host: "192.168.1.40", port: 23 }],
  [{ port: "" }, { port: 23 }],
  [{ port: " 65535 " }, { port: 65535 }],
  [{ mac: "02:00:5e:10:00:2a" }, { mac: MAC }],
  [{ mac: "02-00-5E-10-00-2a" }, { mac: MAC }],
  [{ mac: "0200.5e10.002a" }, { mac: MAC }],
  [{ mac: " 02005e10002a " }, { mac: MAC }],
  [{ mac: "02 00 5e 10 00 2a" }, { mac: MAC }],
  [{ note: " Loose\nHDMI socket " }, { note: "Loose HDMI socket" }],
  [{ mac: "02005e-10002a" }, { mac: MAC }],
  [{ mac: "02: 00: 5e: 10: 00: 2a" }, { mac: MAC }],
  [{ host: "10.0.1.255" }, { host: "10.0.1.255" }],
  [{ wakeAddress: "255.255.255.255" }, { wakeAddress: "255.255.255.255" }],
  [{ deviceId: "001" }, { deviceId: 1 }],
  [{ wakeAddress: "10,0,020,255" }, { wakeAddress: "10.0.20.255" }],
])("%j is read as %j", (typed, values) => {
  expect(read(typed).values).toMatchObject(values);
});

test.each([
  [{ name: "  " }, { name: "nameMissing" }],
  [{ name: "x".repeat(41) }, { name: "tooLong" }],
  [{ host: "" }, { host: "addressMissing" }],
  [{ host: "192.168.1.300" }, { host: "address" }],
  [{ host: "192.168.1" }, { host: "address" }],
  [{ host: "192.168.1.4 0" }, { host: "address" }],
  [{ host: "0xC0.168.1.40" }, { host: "address" }],
  [{ host: "panel.local" }, { host: "address" }],
  [{ host: "192.168.1.40:4023", port: "5000" }, { port: "twoPorts" }],
  [{ host: "192.168.1.40:70000" }, { host: "port" }],
  [{ port: "0" }, { port: "port" }],
  [{ port: "65536" }, { port: "port" }],
  [{ port: "2e3" }, { port: "port" }],
  [{ mac: "02:00:5E:10:00" }, { mac: "mac" }],
  [{ mac: "02:00:5E:10:00:2" }, { mac: "mac" }],
  [{ mac: "O2:00:5E:10:00:2A" }, { mac: "mac" }],
  [{ host: "0.0.0.0" }, { host: "notOneDevice" }],
  [{ host: "224.0.0.251" }, { host: "notOneDevice" }],
  [{ host: "255.255.255.255" }, { host: "notOneDevice" }],
  [{ mac: "ff-ff-ff-ff-ff-ff" }, { mac: "macBroadcast" }],
  [{ mac: "2:00:5E:10:00:2A1" }, { mac: "macUneven" }],
  [{ mac: "02 00 5 E10 00 2A" }, { mac: "macUneven" }],
  [{ mac: "000000000000" }, { mac: "macZeros" }],
  [{ mac: "2.00051E+10" }, { mac: "macNumber" }],
  [{ note: "x".repeat(201) }, { note: "noteTooLong" }],
  [{ deviceId: "100" }, { deviceId: "deviceId" }],
  [
    { name: "", port: "x" },
    { name: "nameMissing", port: "port" },
  ],
])("%j is refused with %j", (typed, errors) => {
  expect(read(typed)).toEqual({ errors });
});

test("a name is taken whatever its case, except by its own monitor", () => {
  const saved = [{ id: "a", name: "Salle d'été" }];
  expect(isNameTaken("SALLE  D'ÉTÉ", saved)).toBe(true);
  expect(isNameTaken("salle d'été", saved, "a")).toBe(false);
  expect(isNameTaken("Salle d'ete", saved)).toBe(false);
});

describe("an edit", () => {
  const finding = { status: "on", at: 1 };
  const saved = (fields) =>
    newMonitor({
      ...read({ mac: MAC }).values,
      paced: true,
      finding,
      ...fields,
    });

  test.each([{ host: "192.168.1.41" }, { port: 4023 }, { deviceId: 2 }])(
    "to %j keeps what is known of the panel, and drops the finding",
    (move) => {
      expect(revisedMonitor(saved(), move)).toMatchObject({
        mac: MAC,
        paced: true,
        finding: null,
      });
    },
  );

  test("of a saved MAC drops the finding, which a first MAC or a new name keeps", () => {
    expect(revisedMonitor(saved(), { mac: null }).finding).toBeNull();
    expect(revisedMonitor(saved({ mac: null }), { mac: MAC }).finding).toBe(
      finding,
    );
    expect(revisedMonitor(saved(), { name: "Hall" }).finding).toBe(finding);
  });
});

test.each([
  ["192.168.1.40", "192.168.1.9", "255.255.255.0", false],
  ["192.168.2.40", "192.168.1.9", "255.255.255.0", true],
  ["192.168.2.40", "192.168.1.9", "255.255.252.0", false],
  ["192.168.2.40", "192.168.1.9", null, false],
  ["192.168.2.40", null, null, false],
])(
  "%s from %s/%s is on another subnet: %s",
  (host, address, netmask, expected) => {
    expect(isOnOtherSubnet(host, { address, netmask })).toBe(expected);
  },
);

test.each([
  ["192.168.1.255", "255.255.255.0", true],
  ["192.168.1.255", "255.255.252.0", false],
  ["192.168.1.127", "255.255.255.128", true],
  ["192.168.1.255", null, false],
])(
  "%s with the mask %s is the phone's broadcast address: %s",
  (host, netmask, expected) => {
    expect(isSubnetBroadcast(host, { address: "192.168.1.9", netmask })).toBe(
      expected,
    );
  },
);

import { INPUTS } from "@/constants/inputs";
import {
  isMonitorLink,
  monitorLink,
  readLink,
} from "@/src/utils/inventory/link";
import { newMonitor } from "@/src/utils/monitors/record";

import { imported, lines, preview, refusalOf } from "./support";

const lab = {
  name: "Lab 1",
  host: "10.0.5.1",
  port: 23,
  mac: "02:AA:00:00:00:01",
  group: "North wing",
  deviceId: 0,
  wakeAddress: null,
  note: null,
  inputs: {},
};

test("writes only the fields that are set", () => {
  expect(monitorLink(lab)).toBe(
    "boardwand://monitor?name=Lab%201&ip=10.0.5.1&port=23&mac=02AA00000001&group=North%20wing",
  );
});

test.each([
  "A+B & C=100% #1?",
  "Salle d'art (été)",
  "教室 🎨",
  "Dept.",
  "&amp;",
])("%s survives a link, also in a sentence", (name) => {
  const monitor = {
    ...lab,
    name,
    group: name,
    deviceId: 7,
    wakeAddress: "10.0.5.255",
  };
  const link = monitorLink(monitor);
  expect(readLink(link)).toEqual(monitor);
  expect(preview(`Use this (${link}).`).rows).toMatchObject([
    { values: monitor },
  ]);
});

test.each([
  "boardwand://",
  "boardwand://power?name=A&ip=10.0.5.1",
  "boardwand://monitor?name=A",
  "boardwand://monitor?name=A&ip=10.0.5",
  "boardwand://monitor?name=A&ip=10.0.5.1&ip=10.0.5.2",
  "boardwand://monitor?ip=10.0.5.1&name=Caf%C3",
])("%s is ours, and broken", (url) => {
  expect(isMonitorLink(url)).toBe(true);
  expect(refusalOf(() => readLink(url))).toEqual({ code: "brokenLink" });
});

test.each([
  null,
  "http://localhost/monitor?name=A",
  "boardwand://expo-development-client/?url=x",
])("%s is not ours", (url) => {
  expect(isMonitorLink(url)).toBe(false);
});

test("pasted links are rows, with their lines", () => {
  const text = lines(
    "Hello, your rooms:",
    monitorLink(lab),
    "",
    "boardwand://moni",
    "boardwand://monitor?name=B&ip=10.0.5",
  );
  expect(preview(text).rows).toMatchObject([
    { line: 2, kind: "new" },
    { line: 4, problems: [{ code: "brokenLink" }] },
    { line: 5, values: { name: "B" }, problems: [{ field: "host" }] },
  ]);
  expect(refusalOf(() => preview("boardwand://moni"))).toEqual({
    code: "brokenLink",
  });
});

test("carries the names of the inputs that are shown", () => {
  const shown = {
    hdmi1: { name: "Laptop" },
    hdmi3: { name: "Caméra", shown: true },
  };
  const inputs = { ...shown, vga: { name: "Old", shown: false } };
  const link = monitorLink({ ...lab, inputs });
  expect(link).toBe(`${monitorLink(lab)}&hdmi1=Laptop&hdmi3=Cam%C3%A9ra`);
  expect(readLink(link).inputs).toEqual(shown);
  expect(imported(link)[0].inputs).toEqual(shown);
});

test("takes only the names that keep it under 250 characters, and so replaces no saved ones", () => {
  const inputs = Object.fromEntries(
    INPUTS.map(({ value }) => [value, { name: value.padEnd(40, "x") }]),
  );
  const saved = newMonitor({ ...lab, inputs });
  const link = monitorLink(saved);
  expect(link.length).toBeLessThan(250);
  expect(Object.keys(readLink(link).inputs)).toEqual([
    "hdmi1",
    "hdmi2",
    "hdmiFront",
  ]);
  expect(preview(link, { monitors: [saved] }).rows).toMatchObject([
    { kind: "unchanged" },
  ]);
});

test("of two inputs with one name, the first keeps it", () => {
  const { inputs } = readLink(`${monitorLink(lab)}&hdmi1=PC&vga=pc`);
  expect(inputs).toEqual({ hdmi1: { name: "PC" } });
});

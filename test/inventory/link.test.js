import {
  isMonitorLink,
  monitorLink,
  readLink,
} from "@/src/utils/inventory/link";
import { planImport } from "@/src/utils/inventory/planImport";

import { lines, refusalOf } from "./support";

const lab = {
  name: "Lab 1",
  host: "10.0.5.1",
  port: 23,
  mac: "02:AA:00:00:00:01",
  group: "North wing",
  deviceId: 0,
  wakeAddress: null,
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
  expect(planImport(`Use this (${link}).`, [])).toMatchObject([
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
  expect(planImport(text, [])).toMatchObject([
    { line: 2, kind: "new" },
    { line: 4, problems: [{ code: "brokenLink" }] },
    { line: 5, name: "B", problems: [{ field: "host" }] },
  ]);
  expect(refusalOf(() => planImport("boardwand://moni", []))).toEqual({
    code: "brokenLink",
  });
});

import fc from "fast-check";

import { FAULT_GROUPS } from "@/dev/simulator/faults.mjs";

import { habits } from "../monitor/properties";

const oneOf = fc.constantFrom;

const AMOUNTS = {
  lossPercent: [2, 10, 50],
  splitMs: [50, 150, 600],
  duplicateMs: [5, 150],
  slowSwitchMs: [1400, 4000],
  staleMs: [500, 3000],
  shutdownMs: [10_000, 20_000],
  closeAfter: [1, 2, 5],
};
// prettier-ignore
const OPCODES = ["00", "04", 12, 13, 21, 80, 81, 120, 121, 124, 125, 356, 363, 555];

const settingOf = (name, { kind, options }) =>
  ({
    flag: () => fc.constant(true),
    amount: () => oneOf(...AMOUNTS[name]),
    choice: () => oneOf(...options),
    opcodes: () => fc.subarray(OPCODES, { minLength: 1, maxLength: 4 }),
  })[kind]();

/** A mix of any of the simulator's faults, so that a new one joins by itself. */
const faults = fc
  .array(
    fc.oneof(
      ...Object.values(FAULT_GROUPS)
        .flatMap(Object.entries)
        .map(([name, fault]) => fc.tuple(oneOf(name), settingOf(name, fault))),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(Object.fromEntries);

const room = (values, chained) =>
  fc.record({
    power: oneOf("on", "on", "on", "sleep", "standby", "eco"),
    replyMs: oneOf(30, 0, 400),
    bootMs: oneOf(1000, 12_000),
    faults: fc.oneof(fc.constant({}), habits),
    values: fc.constant(values),
    chained,
  });

/** Two panels, the second sometimes behind the first's address. No two levels are alike, so a shifted one shows. */
export const rooms = fc.tuple(
  room({ volume: 35, brightness: 70, contrast: 48 }, oneOf(false)),
  room(
    { volume: 1, brightness: 22, contrast: 15, input: "android" },
    oneOf(false, false, true),
  ),
);

const setting = fc.oneof(
  fc.tuple(oneOf("volume", "brightness"), fc.nat(100)),
  fc.tuple(oneOf("mute", "videoMute", "freeze"), fc.boolean()),
  fc.tuple(oneOf("input"), oneOf("hdmi1", "vga", "dp")),
);

const ON = fc.constant({ type: "powerOn" });
const preset = fc
  .record({ input: oneOf("vga", "usbC"), volume: fc.nat(100) })
  .map((values) => ({ type: "preset", preset: { values } }));
const groupAction = fc.oneof(
  ON,
  preset,
  oneOf({ type: "powerOff" }),
  setting.map(([key, value]) => ({ type: "set", key, value })),
  oneOf("check", "details", "showName", "restart").map((type) => ({ type })),
);

const atPanel = (change) => fc.tuple(oneOf(0, 0, 1), change);

const step = (name, argument = fc.constant(), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(name),
    argument,
    fc.oneof(fc.nat(40), fc.nat(600), fc.nat(5000), fc.nat(15_000)),
  ),
});

/** Each step is a method of Judge, its argument, and the ms until the next. */
export const steps = fc.array(
  fc.oneof(
    step("tap", setting, 3),
    step("tap", fc.constant(["power", "off"])),
    step("drag", fc.array(fc.nat(100), { minLength: 1 })),
    step("startTask", fc.oneof(ON, preset), 2),
    step("runOnGroup", groupAction, 3),
    step(
      "runOnGroup",
      groupAction.map((action) => ({ ...action, crowded: true })),
    ),
    step("changeAtPanel", atPanel(setting)),
    step(
      "changeAtPanel",
      atPanel(fc.tuple(oneOf("power"), oneOf("on", "standby", "eco"))),
    ),
    step("misbehave", atPanel(faults), 5),
    step("delay", atPanel(oneOf(0, 400, 1400, 1600, 2500))),
    step("setWifi", fc.boolean()),
    step("setInFront", oneOf(true, true, false), 2),
    ...["drop", "recover", "cancel", "reconnect", "changeRoom"].map((name) =>
      step(name),
    ),
  ),
  { minLength: 1, maxLength: 20, size: "max" },
);

import fc from "fast-check";

import { READABLE_KEYS } from "@/constants/params";

import { until, wait } from "./clock";
import { habits, seeded } from "./properties";
import {
  expectNothingLeft,
  follow,
  recordOf,
  school,
  tasksFor,
  truthOf,
} from "./support";

const oneOf = fc.constantFrom;

const panelOptions = fc.record({
  power: oneOf("on", "on", "on", "sleep", "standby", "eco"),
  replyMs: oneOf(30, 0, 400),
  faults: habits,
});

const setting = fc.oneof(
  fc.tuple(oneOf("brightness", "contrast"), fc.nat(100)),
  fc.tuple(oneOf("mute", "videoMute", "freeze"), fc.boolean()),
  fc.tuple(oneOf("input"), oneOf("hdmi1", "vga", "dp")),
);
const opcodes = fc.subarray([0, 12, 21, 81, 120, 121, 124, 363, 555]);

/** Two panels, and the app as the stores drive it. */
class World {
  constructor(options) {
    Object.assign(this, school());
    for (const [index, each] of options.entries())
      this.lan.add({ ...each, host: `192.168.1.${40 + index}` });
    this.draggedTo = new Map(
      this.lan.panels.map((panel) => [panel, new Set()]),
    );
    this.#enter(this.lan.panels[0]);
  }

  #enter(panel) {
    this.panel = panel;
    Object.assign(this, follow(this.registry, recordOf(panel)));
    this.session.watch(READABLE_KEYS);
    this.comeBack();
  }

  switchMonitor() {
    this.leave();
    this.#enter(this.lan.panels.find((panel) => panel !== this.panel));
  }

  leave() {
    this.inFront = false;
    this.session.close();
    this.task?.cancel();
  }

  comeBack() {
    this.inFront = true;
    this.session.open();
  }

  reconnect() {
    if (this.inFront) this.session.reconnect();
  }

  tap([key, value]) {
    this.session.set(key, value);
  }

  async drag(volumes) {
    for (const volume of volumes) {
      this.draggedTo.get(this.panel).add(String(volume));
      this.session.slide("volume", volume);
      await wait(70);
    }
    this.session.set("volume", volumes.at(-1));
  }

  powerOn() {
    if (!this.inFront) return;
    this.task?.cancel();
    const task = tasksFor(this.registry, recordOf(this.panel));
    this.task = task;
    task
      .run({ type: "powerOn" })
      .then(({ outcome }) => (task.outcome = outcome));
  }

  changeAtPanel([key, value]) {
    this.panel.change({ [key]: value });
  }

  misbehave(faults) {
    this.panel.setFaults(faults);
  }

  delay(replyMs) {
    this.panel.replyMs = replyMs;
  }

  drop() {
    this.panel.dropConnections();
  }

  recover() {
    this.misbehave({ refuse: [], silent: false });
    this.delay(30);
  }
}

const step = (name, argument = fc.constant()) =>
  fc.tuple(
    fc.constant(name),
    argument,
    fc.oneof(fc.constant(0), fc.nat(40), fc.nat(600), fc.nat(5000)),
  );

const steps = fc.array(
  fc.oneof(
    { arbitrary: step("tap", setting), weight: 4 },
    step("tap", fc.constant(["power", "off"])),
    step("drag", fc.array(fc.nat(100), { minLength: 1 })),
    step("changeAtPanel", setting),
    step(
      "changeAtPanel",
      fc.tuple(oneOf("power"), oneOf("on", "standby", "eco")),
    ),
    step("misbehave", fc.record({ refuse: opcodes })),
    step("misbehave", fc.record({ silent: fc.boolean() })),
    step("delay", oneOf(0, 400, 1400, 1600)),
    ...[
      "drop",
      "recover",
      "leave",
      "comeBack",
      "comeBack",
      "reconnect",
      "switchMonitor",
      "powerOn",
    ].map((name) => step(name)),
  ),
  { maxLength: 30, size: "max" },
);

async function expectTruthOnceQuiet(world) {
  const { panel, session, app, task, registry } = world;
  world.recover();
  world.comeBack();
  await until(() => !task || task.outcome);
  session.touch();
  await wait(30_000);

  const { status, lastError, values } = app.state;
  if (status === "connected") {
    const { queries } = registry.stateOf(panel);
    for (const [key, actual] of Object.entries(truthOf(panel))) {
      if (!queries.isLeftOut(key))
        expect([key, values[key]]).toEqual([key, actual]);
    }
  } else {
    expect([status, values.volume]).toEqual(["disconnected", null]);
    expect(values.power).toBe(lastError ? null : "off");
  }

  if (panel.power === "eco") return;
  world.reconnect();
  await wait(8000);
  expect(app.state).toMatchObject({
    status: "connected",
    values: truthOf(panel),
  });
}

test("whatever happens, commands go one at a time to the right room, and it ends on the truth", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(panelOptions, panelOptions),
      steps,
      async (options, script) => {
        jest.clearAllTimers();
        const world = new World(options);
        for (const [name, argument, thenMs] of script) {
          const pending = world[name](argument);
          if (pending) await pending;
          if (thenMs > 0) await wait(thenMs);
        }
        await expectTruthOnceQuiet(world);

        world.leave();
        await expectNothingLeft(world.lan);
        for (const panel of world.lan.panels) {
          expect(panel.peakInFlight).toBeLessThanOrEqual(1);
          expect(panel.connections.peak).toBeLessThanOrEqual(1);
          expect(panel.factoryResets).toBe(0);
          for (const { opcode, value } of panel.commands)
            if (opcode === "81")
              expect(world.draggedTo.get(panel)).toContain(value);
        }
      },
    ),
    seeded(100),
  );
});

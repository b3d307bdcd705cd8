import { CONTROL_KEYS } from "@/constants/params";

import { until, wait } from "./clock";
import {
  changesOf,
  commandsWithin,
  forAWhile,
  openRoom,
  truthOf,
} from "./support";

describe("the user goes first", () => {
  test("a tap waits only for the reply in flight", async () => {
    const { panel, session } = await openRoom({ replyMs: 400, afterMs: 3000 });
    session.set("mute", true);
    const [next] = await commandsWithin(400, panel);
    expect(next.line).toBe("~0080 1");
    expect(next.gapMs).toBeLessThan(405);
  });

  test("a newer value replaces an unsent one, and other taps keep their order", async () => {
    const { panel, session, app } = await openRoom();
    session.set("volume", 1);
    await wait(5);
    session.set("volume", 2);
    session.set("mute", true);
    session.set("volume", 3);
    await wait(3000);
    expect(changesOf(panel)).toEqual(["~0081 1", "~0080 1", "~0081 3"]);
    expect(app.shown("volume")).toEqual([20, 1, 2, 3]);
    expect(app.failures).toEqual([]);
  });

  test("a read in flight does not undo a newer tap", async () => {
    const { panel, session, app } = await openRoom({ watch: CONTROL_KEYS });
    await until(() => panel.lines.at(-1) === "~00120 1");
    session.set("volume", 35);
    await wait(3000);
    expect(app.shown("volume")).toEqual([20, 35]);
  });

  test("a drag on a slow monitor only goes forward, and leaves no backlog", async () => {
    const { panel, session, app } = await openRoom({
      replyMs: 400,
      watch: CONTROL_KEYS,
      afterMs: 6000,
    });
    const path = Array.from({ length: 60 }, (_, step) => 21 + step);
    for (const volume of path) {
      session.slide("volume", volume);
      await wait(50);
    }
    expect(changesOf(panel).length).toBeGreaterThanOrEqual(6);
    session.set("volume", 90);
    expect(await until(() => panel.values.volume === 90)).toBeLessThan(405);
    await wait(5000);
    expect(app.shown("volume")).toEqual([20, ...path, 90]);
  });
});

describe("a monitor that is slow over an input", () => {
  test("ends on the newer of two taps, with no failure", async () => {
    const { panel, session, app } = await openRoom({
      faults: { slowSwitchMs: 5000 },
    });
    session.set("input", "vga");
    await wait(2500);
    session.set("input", "dp");
    await wait(20_000);
    expect(panel.values.input).toBe("dp");
    expect(app.shown("input")).toEqual(["hdmi1", "vga", "dp"]);
    expect(app.failures).toEqual([]);
  });

  test("and hears nothing meanwhile still gets the next tap", async () => {
    const { panel, session, app } = await openRoom({ watch: CONTROL_KEYS });
    session.set("input", "vga");
    await wait(100);
    forAWhile(panel, 5000, { silent: true });
    session.set("volume", 35);
    await wait(15_000);
    expect(app.state).toMatchObject({
      status: "connected",
      values: truthOf(panel),
    });
    expect(panel.values.volume).toBe(35);
    expect(app.failures).toEqual([]);
  });

  test("and never switches is read again before the failure is told", async () => {
    const { panel, session, app } = await openRoom({
      faults: { ignore: [12] },
    });
    session.set("input", "vga");
    await until(() => app.failures.length > 0);
    expect(panel.lines.at(-1)).toBe("~00121 1");
    await wait(10_000);
    expect(app.shown("input")).toEqual(["hdmi1", "vga", "hdmi1"]);
    expect(app.failures).toEqual(["ignored"]);
  });
});

test("a value that is accepted and never takes effect goes back, with one message", async () => {
  const { panel, session, app } = await openRoom({
    faults: { staleMs: 100_000 },
  });
  session.set("contrast", 5);
  await wait(20_000);
  expect(changesOf(panel)).toEqual(["~0022 5"]);
  expect(app.shown("contrast")).toEqual([48, 5, 48]);
  expect(app.failures).toEqual(["notApplied"]);
});

test("a refused drag is told once, and a later refusal again", async () => {
  const { session, app } = await openRoom({ faults: { refuse: [81] } });
  for (let volume = 21; volume < 50; volume += 1) {
    session.slide("volume", volume);
    await wait(100);
  }
  session.set("volume", 50);
  await wait(2000);
  expect(app.failures).toEqual(["refused"]);
  expect(app.state.values.volume).toBe(20);
  session.set("volume", 50);
  await wait(2000);
  expect(app.failures).toEqual(["refused", "refused"]);
});

import { Panel } from "@/dev/simulator/Panel.mjs";

import { terminal } from "./terminal";

const magicPacket = (mac) =>
  Buffer.from("FF".repeat(6) + mac.repeat(16), "hex");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("commands", () => {
  test.each([
    ["~0013 1", "~00363 1", "OK1"],
    ["~0012 1", "~00121 1", "OK7"],
    ["~0012 15", "~00121 1", "OK8"],
    ["~0012 26", "~00121 1", "OK22"],
    ["~0012 27", "~00121 1", "OK23"],
    ["~0012 5", "~00121 1", "OK2"],
    ["~0012 20", "~00121 1", "OK15"],
    ["~0012 24", "~00121 1", "OK20"],
    ["~0012 25", "~00121 1", "OK21"],
    ["~0081 100", "~00120 1", "OK100"],
    ["~0080 1", "~00356 1", "OK1"],
    ["~0021 0", "~00125 1", "OK0"],
    ["~0022 9", "~00126 1", "OK9"],
    ["~00252 5", "~00139 1", "OK5"],
    ["~0020 13", "~00123 1", "OK10"],
    ["~0020 21", "~00123 1", "OK21"],
    ["~0036 1", "~00128 1", "OK0"],
    ["~0036 4", "~00128 1", "OK3"],
    ["~0060 14", "~00127 1", "OK14"],
    ["~00114 1", "~00150 16", "OK1"],
  ])("after %s, %s reads %s", (set, get, reply) => {
    const { ask } = terminal();
    expect([ask(set), ask(get)]).toEqual(["P\r", `${reply}\r`]);
  });

  test.each([
    ["~0004 1", { values: { freeze: true } }],
    ["~0045 1", { values: { color: 1 } }],
    ["~00251 2", { values: { backlight: 2 } }],
    ["~0095 3", { values: { treble: 3 } }],
    ["~0096 4", { values: { bass: 4 } }],
    ["~0099 5", { values: { balance: 5 } }],
    ["~00250 30", { values: { pixelShift: 30 } }],
    ["~0070 27", { values: { language: "ro" } }],
    ["~00140 74", { keys: ["exit"] }],
    ["~00210 Fire drill at 10", { message: "Fire drill at 10" }],
    ["~00112 1", { factoryResets: 1 }],
  ])("%s leaves %j", (set, expected) => {
    const { ask, panel } = terminal();
    expect(ask(set)).toBe("P\r");
    expect(panel).toMatchObject(expected);
  });

  test.each([
    "~0081 101",
    "~0081 05",
    "~0012 7",
    "~0012 16",
    "~004 1",
    "~00120 2",
    "hello",
    `~00210 ${"x".repeat(31)}`,
  ])("refuses %s", (line) => {
    expect(terminal().ask(line)).toBe("F\r");
  });

  test("says what it is", () => {
    const { ask } = terminal({ serial: null });
    expect(["~00149 1", "~00555 1", "~00353 1"].map(ask)).toEqual([
      "OK2\r",
      "OK02:00:5E:10:00:28\r",
      "F\r",
    ]);
  });

  test("answers only to its own device ID", () => {
    const { ask } = terminal({ deviceId: 1 });
    expect(["~00124 1", "~01124 1"].map(ask)).toEqual(["", "OK1\r"]);
  });

  test("reads commands however they are split, and counts those in flight", () => {
    const { client, panel, wait } = terminal({ replyMs: 30 });
    ["~001", "20 1\r\n~00124", " 1\r"].forEach((part) => client.receive(part));
    expect(wait(29)).toEqual([]);
    expect(wait(1)).toEqual(["OK20\r", "OK1\r"]);
    expect(panel.lines).toEqual(["~00120 1", "~00124 1"]);
    expect(panel.peakInFlight).toBe(2);
  });
});

describe("power", () => {
  test("display sleep refuses Power On and ends with video mute off", () => {
    const { ask, panel } = terminal({ power: "sleep" });
    expect(["~00124 1", "~00363 1", "~0000 1", "~0013 0"].map(ask)).toEqual([
      "OK1\r",
      "OK1\r",
      "F\r",
      "P\r",
    ]);
    expect(panel.power).toBe("on");
  });

  test("Active standby ignores a magic packet and obeys Power On", () => {
    const { ask, panel, wait } = terminal({ power: "standby" });
    panel.receiveMagicPacket(magicPacket("02005E100028"));
    wait(60_000);
    expect(["~00124 1", "~00120 1", "~0000 1"].map(ask)).toEqual([
      "OK0\r",
      "F\r",
      "P\rINFO1\r",
    ]);
  });

  test("Power Off answers, then leaves the network in Eco standby", () => {
    const { send, panel, wire } = terminal({
      replyMs: 30,
      values: { freeze: true },
    });
    expect(send("~0000 0", 30)).toEqual(["P\r", "INFO2\r", "INFO0\r"]);
    expect(wire.close).toHaveBeenCalledTimes(1);
    expect(panel).toMatchObject({
      reachability: "unreachable",
      values: { freeze: false },
    });
  });

  test("Eco standby ends a boot delay after the panel's own magic packet", () => {
    const panel = new Panel({ power: "eco", bootMs: 5000 });
    panel.receiveMagicPacket(magicPacket("02005E100029"));
    panel.receiveMagicPacket(magicPacket("02005E100028").subarray(1));
    expect(panel.booting).toBe(false);

    panel.receiveMagicPacket(magicPacket("02005E100028"));
    jest.advanceTimersByTime(4999);
    expect(panel.power).toBe("eco");
    jest.advanceTimersByTime(1);
    expect(panel.power).toBe("on");
  });

  test("a restart comes back by itself", () => {
    const { ask, panel, wait } = terminal({ bootMs: 5000 });
    ask("~0000 3");
    expect(panel.reachability).toBe("unreachable");
    wait(5000);
    expect(panel.reachability).toBe("open");
  });
});

test("a stopped panel leaves no client and no timer", () => {
  const { ask, panel } = terminal({ replyMs: 400, faults: { staleMs: 900 } });
  ask("~0081 1");
  panel.setFaults({ flood: true });
  panel.restart();
  panel.stop();
  expect(panel.connections).toEqual({ open: 0, peak: 1, total: 1 });
  expect(jest.getTimerCount()).toBe(0);
});

test("a misspelt setting or fault throws", () => {
  expect(() => new Panel({ values: { input: "hdmi9" } })).toThrow(
    "No such setting",
  );
  expect(() => new Panel({ faults: { slient: true } })).toThrow(
    "No such fault",
  );
});

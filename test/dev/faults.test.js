import { terminal } from "./terminal";

const VOLUME = "~00120 1";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ ending: "crlf" }, ["OK3\r\n"]],
  [{ ending: "crnul" }, ["OK3\r\0"]],
  [{ ending: "none" }, ["OK3"]],
  [{ lowerCaseOk: true }, ["Ok3\r"]],
  [{ numbers: "padded" }, ["OK03\r"]],
  [{ numbers: "signed" }, ["OK+03\r"]],
  [{ prompt: true, refuse: [120] }, ["Optoma_PJ> F\r"]],
  [{ echo: true }, [`${VOLUME}\r`, "OK3\r"]],
  [{ banner: true }, [expect.stringMatching(/^Welcome/), "OK3\r"]],
  [{ telnet: true }, [expect.stringMatching(/^\xff\xfb/), "OK3\r"]],
  [{ info: "before" }, ["INFO1\r", "OK3\r"]],
  [{ info: "after" }, ["OK3\r", "INFO1\r"]],
  [{ info: "together" }, ["INFO1\rOK3\r"]],
  [{ wrongKind: [120] }, ["P\r"]],
  [{ outOfRange: ["120 1"] }, ["OK255\r"]],
  [{ ignore: [120] }, []],
  [{ ignore: [121, "120 2"] }, ["OK3\r"]],
  [{ silent: true, banner: true }, []],
  [{ duplicate: true }, ["OK3\r", "OK3\r"]],
  [{ overheating: true }, ["INFO7\r", "OK3\r"]],
  [{ notMonitor: true }, [expect.stringMatching(/^HTTP/)]],
  [
    {
      prompt: true,
      lowerCaseOk: true,
      numbers: "signed",
      ending: "crlf",
      splitMs: 50,
    },
    ["Optoma_PJ> Ok+0", "3\r\n"],
  ],
])("with %j, a volume of 3 arrives as %j", (faults, packets) => {
  expect(terminal({ faults, values: { volume: 3 } }).send(VOLUME, 100)).toEqual(
    packets,
  );
});

test("a split reply ends after its delay", () => {
  const { send, wait } = terminal({
    faults: { splitMs: 50 },
    values: { volume: 35 },
  });
  expect([send(VOLUME, 49), wait(1)]).toEqual([["OK3"], ["5\r"]]);
});

test.each([
  ["ignore", []],
  ["refuse", ["F\r"]],
])("a panel can %s a command under 200 ms after the last", (tooSoon, early) => {
  const { send } = terminal({ faults: { tooSoon } });
  expect([send(VOLUME, 199), send("~0081 9", 200), send(VOLUME)]).toEqual([
    ["OK20\r"],
    early,
    ["OK20\r"],
  ]);
});

test("a slow switch holds its reply, and finishes even if the client leaves", () => {
  const { send, client, panel, wait } = terminal({
    faults: { slowSwitchMs: 3000 },
  });
  expect(send("~0012 15", 2999)).toEqual([]);
  expect(panel.values.input).toBe("hdmi1");
  client.close();
  wait(1);
  expect(panel.values.input).toBe("hdmi2");
});

test("a stale panel reads its old state for a while after P", () => {
  const { send } = terminal({ faults: { staleMs: 1000 } });
  expect([send("~0081 9", 999), send(VOLUME, 1), send(VOLUME)].flat()).toEqual([
    "P\r",
    "OK20\r",
    "OK9\r",
  ]);
});

test("a connection can hang in standby once asked anything but power", () => {
  const { ask, panel } = terminal({
    power: "standby",
    faults: { inStandby: "hang" },
  });
  expect(["~00124 1", VOLUME, "~00124 1"].map(ask)).toEqual(["OK0\r", "", ""]);
  expect(terminal(panel).ask("~00124 1")).toBe("OK0\r");
});

test.each([
  [{ dropOnConnect: true }, VOLUME, ""],
  [{ closeAfter: 1 }, VOLUME, "OK20\r"],
  [{ closeOnPowerOff: true }, "~0000 0", ""],
])("%j closes the connection", (faults, line, reply) => {
  const { ask, wire } = terminal({ faults });
  expect(ask(line)).toBe(reply);
  expect(wire.close).toHaveBeenCalledTimes(1);
});

test("a flood has no line ending, and stops with the fault", () => {
  const { panel, wait } = terminal({ faults: { flood: true } });
  expect(wait(1000).join("")).toMatch(/^x{100000,}$/);
  panel.clearFaults();
  expect(wait(1000)).toEqual([]);
});

test("a panel can report an all-zero MAC", () => {
  expect(terminal({ faults: { zeroMac: true } }).ask("~00555 1")).toBe(
    "OK00:00:00:00:00:00\r",
  );
});

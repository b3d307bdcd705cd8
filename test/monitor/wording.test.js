import { CONTROL_KEYS } from "@/constants/params";

import { wait } from "./clock";
import { openRoom, room, truthOf, whenSent } from "./support";

// Habits that change how a monitor talks, and not what it will do.
const HABITS = [
  { ending: "crlf" },
  { ending: "crnul" },
  { ending: "none" },
  { splitMs: 50 },
  { lowerCaseOk: true },
  { numbers: "padded" },
  { numbers: "signed" },
  { prompt: true },
  { echo: true },
  { banner: true },
  { telnet: true },
  { info: "before" },
  { info: "after" },
  { info: "together" },
  { tooSoon: "ignore" },
  { tooSoon: "refuse" },
  { slowSwitchMs: 4000 },
  { staleMs: 2000 },
  { singleClient: true },
  { duplicate: true },
];

const PAIRS = HABITS.flatMap((first, index) =>
  HABITS.slice(index + 1).map((second) => ({ ...first, ...second })),
).filter((pair) => Object.keys(pair).length === 2);

const ALL_AT_ONCE = [HABITS, [...HABITS].reverse()].map((list) =>
  Object.assign({}, ...list, { duplicate: false }),
);

// "OK1OK1" could as well be one reply, and is not guessed at.
const isLegible = ({ ending, duplicate }) => !(duplicate && ending === "none");

test.each([{}, ...HABITS, ...PAIRS, ...ALL_AT_ONCE].filter(isLegible))(
  "reads, taps and a refusal all come out right with %j",
  async (faults) => {
    const { panel, session, app } = await openRoom({
      faults: { ...faults, refuse: [21] },
      values: { volume: 35 },
      watch: CONTROL_KEYS,
      afterMs: 8000,
    });
    expect(app.state.values).toMatchObject(truthOf(panel));

    session.set("input", "vga");
    session.set("volume", 62);
    session.set("brightness", 5);
    await wait(15_000);
    expect(panel.values).toMatchObject({ input: "vga", volume: 62 });
    expect(app.state).toMatchObject({
      status: "connected",
      values: truthOf(panel),
    });
    expect(app.shown("input")).toEqual(["hdmi1", "vga"]);
    expect(app.shown("volume")).toEqual([35, 62]);
    expect(app.shown("brightness")).toEqual([70, 5, 70]);
    expect(app.failures).toEqual(["refused"]);
    expect(panel.peakInFlight).toBe(1);
    expect(panel.connections.peak).toBe(1);
  },
);

/** A room whose panel answers the volume query with these packets, 50 ms apart. */
async function volumeSaidAs(packets, faults) {
  const opened = await openRoom({
    faults: { ...faults, ignore: [120] },
    afterMs: 10,
  });
  const [socket] = opened.lan.sockets;
  whenSent(opened.panel, "~00120 1", () =>
    packets.forEach((packet, index) =>
      setTimeout(
        () => socket.emit("data", Buffer.from(packet, "latin1")),
        index * 50,
      ),
    ),
  );
  await wait(5000);
  return opened;
}

test.each([
  [["OK3", "5\r"], {}],
  [["O", "K", "3", "5"], { ending: "none" }],
  [["OK3", ...Array(20).fill(""), "5\r"], {}],
  [["OK3\xff\xf15\r"], {}],
  [["OK35\rINFO1\r"], {}],
  [["OK35\rOptoma_PJ> "], {}],
  [["OK35Optoma_PJ> "], { ending: "none" }],
  [["OK35", "INFO1\r"], { ending: "none" }],
  [["\r\n\r\n/ # OK 35 \n"], {}],
  [["INFO12\rOK35\r"], {}],
])("%j reads as 35 with %j", async (packets, faults) => {
  const { app } = await volumeSaidAs(packets, faults);
  expect(app.shown("volume")).toEqual([35]);
  expect(app.statuses).toEqual(["connecting", "connected"]);
});

test("a value that comes long after its OK is waited for, from the first reply on", async () => {
  const { panel, app } = await openRoom({
    faults: { splitMs: 600 },
    afterMs: 10_000,
  });
  expect(app.state.values).toMatchObject(truthOf(panel));
  expect(app.shown("volume")).toEqual([20]);
});

describe.each(["wrongKind", "outOfRange", "refuse"])(
  "queries that meet %s",
  (fault) => {
    const faults = { [fault]: [120, 121, 128] };

    test("leave those values unknown, and nothing else", async () => {
      const { panel, app, paced } = await openRoom({ faults, afterMs: 5000 });
      expect(app.state.values).toMatchObject({
        ...truthOf(panel),
        ...{ volume: null, input: null, colorTemp: null },
      });
      expect(app.statuses).toEqual(["connecting", "connected"]);
      expect([...app.failures, ...paced]).toEqual([]);
    });

    test("are unknown only until they are set", async () => {
      const { session, app } = await openRoom({
        faults,
        watch: CONTROL_KEYS,
        afterMs: 5000,
      });
      session.set("volume", 35);
      await wait(20_000);
      expect(app.shown("volume")).toEqual([35]);
      expect(app.failures).toEqual([]);
    });
  },
);

test("a value that stops being readable becomes unknown", async () => {
  const { panel, app } = await openRoom({ watch: CONTROL_KEYS });
  panel.setFaults({ outOfRange: [121] });
  await wait(2000);
  expect(app.shown("input")).toEqual(["hdmi1", null]);
});

test("a set with the wrong kind of reply is judged by reading back, if it can be", async () => {
  const { session, app } = await openRoom({ faults: { wrongKind: [81, 95] } });
  session.set("volume", 35);
  session.set("treble", 70);
  await wait(3000);
  expect(app.state.values).toMatchObject({ volume: 35, treble: 50 });
  expect(app.failures).toEqual(["unreadable"]);
});

test("one extra reply in the middle of a read leaves no value shifted", async () => {
  const { panel, app } = await openRoom({ afterMs: 240 });
  panel.announce("OK2");
  await wait(8000);
  expect(app.state.values).toMatchObject(truthOf(panel));
});

test.each([
  [30, 5],
  [30, 100],
  [400, 5],
  [400, 100],
])(
  "%d ms replies, each repeated %d ms later, settle on the truth",
  async (replyMs, laterMs) => {
    const { panel, session, app } = room({ replyMs });
    panel.on("command", (command) =>
      setTimeout(() => panel.announce(command.reply), replyMs + laterMs),
    );
    session.watch(CONTROL_KEYS);
    session.open();
    await wait(20_000);
    app.states.length = 0;
    await wait(10_000);
    expect(app.state.values).toMatchObject(truthOf(panel));
    expect(app.shown("volume")).toEqual([20]);
  },
);

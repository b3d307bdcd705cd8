import { wait } from "./clock";
import { changesOf, openFake } from "./support";

const drop = ({ links }) => [...links].forEach((link) => link.drop());

describe("connecting", () => {
  test("opens one link with a 3 s limit, and goes amber, then green", async () => {
    const { fake, app } = await openFake();
    expect(fake.connects).toMatchObject([
      { host: "192.168.1.40", port: 23, timeoutMs: 3000 },
    ]);
    expect(app.statuses).toEqual(["connecting", "connected"]);
  });

  test("shows the eleven readable values, and defaults for the nine others", async () => {
    const { fake, app } = await openFake();
    // prettier-ignore
    expect(app.state.values).toEqual({
      ...fake.values,
      freeze: false, color: 50, backlight: 50, treble: 50, bass: 50, balance: 50,
      language: "en", standbyMode: "eco", pixelShift: "off",
    });
    expect(changesOf(fake)).toEqual([]);
  });

  test("with Control out of sight, a connect that fails is not repeated", async () => {
    const { fake, app } = await openFake({ listensAfter: 1 });
    await wait(60_000);
    expect(app.state).toMatchObject({
      status: "disconnected",
      lastError: "unreachable",
    });
    expect(fake.connects).toHaveLength(1);
  });

  test("a dropped link leaves green, reconnects and reads again", async () => {
    const { fake, app } = await openFake();
    fake.values.contrast = 9;
    drop(fake);
    await wait(1000);
    expect(app.statuses.slice(2)).toEqual(["connecting", "connected"]);
    expect(app.state.values.contrast).toBe(9);
  });

  test("it reconnects only once, and then shows no value", async () => {
    const { fake, app } = await openFake();
    fake.listensAfter = Infinity;
    drop(fake);
    await wait(60_000);
    expect(fake.connects).toHaveLength(2);
    expect(app.state).toMatchObject({
      status: "disconnected",
      lastError: "unreachable",
      values: { power: null, input: null, volume: null },
    });
  });

  test("a link that has proved healthy earns the reconnect again", async () => {
    const { fake, app } = await openFake();
    for (let drops = 0; drops < 8; drops += 1) {
      drop(fake);
      await wait(10_000);
    }
    expect(app.state.status).toBe("connected");
    expect(fake.connects).toHaveLength(9);
  });

  test("closing ends the link within the call, and opening reconnects", async () => {
    const { fake, session, app } = await openFake();
    session.close();
    expect(fake.links.size).toBe(0);
    session.open();
    await wait(1000);
    expect(app.state).toMatchObject({
      status: "connected",
      values: fake.values,
    });
  });
});

describe("a parameter that gets no reply", () => {
  async function withoutContrast() {
    const opened = await openFake({ ignores: ["contrast"] });
    opened.session.watch(["contrast"]);
    await wait(30_000);
    const asked = () => opened.fake.lines.filter((line) => line === "~00126 1");
    return { ...opened, asked };
  }

  test("is asked twice, then left unknown while the rest work", async () => {
    const { fake, app, asked } = await withoutContrast();
    expect(asked()).toHaveLength(2);
    expect(fake.connects).toHaveLength(3);
    expect(app.state).toMatchObject({
      status: "connected",
      values: { ...fake.values, contrast: null },
    });
  });

  test("is asked again after Reconnect", async () => {
    const { fake, session, app } = await withoutContrast();
    fake.ignores = [];
    session.reconnect();
    await wait(1000);
    expect(app.state.values.contrast).toBe(48);
  });

  test("shows what the user sets, until the monitor tells it", async () => {
    const { fake, session, app } = await withoutContrast();
    await wait(10_000);
    fake.ignores = [];
    session.set("contrast", 60);
    await wait(2000);
    fake.values.contrast = 61;
    await wait(65_000);
    expect(app.shown("contrast")).toEqual([60, 61]);
  });
});

describe("setting", () => {
  test("shows at once, and reaches the monitor", async () => {
    const { fake, session, app } = await openFake();
    session.set("input", "hdmi2");
    expect(app.state.values.input).toBe("hdmi2");
    await wait(3000);
    expect(changesOf(fake)).toEqual(["~0012 15"]);
    expect(app.shown("input")).toEqual(["hdmi1", "hdmi2"]);
  });

  test.each([
    ["volume", 20],
    ["treble", 50],
  ])("a refused %s is reported once, and goes back", async (key, before) => {
    const { fake, session, app } = await openFake();
    fake.refuses = [key];
    session.set(key, 80);
    await wait(3000);
    expect(app.shown(key)).toEqual([before, 80, before]);
    expect(app.failures).toEqual(["refused"]);
    expect(app.statuses).toEqual(["connecting", "connected"]);
  });

  test("sliders are clamped and rounded", async () => {
    const { fake, session } = await openFake();
    session.set("volume", 140);
    session.set("brightness", -3);
    session.set("bass", 34.6);
    await wait(1000);
    expect(changesOf(fake)).toEqual(["~0081 100", "~0021 0", "~0096 35"]);
  });

  test("a drag sends every 200 ms, and on release", async () => {
    const { fake, session } = await openFake();
    for (let volume = 21; volume <= 34; volume += 1) {
      session.slide("volume", volume);
      await wait(45);
    }
    session.set("volume", 35);
    await wait(1000);
    expect(changesOf(fake)).toEqual(
      [21, 25, 29, 34, 35].map((volume) => `~0081 ${volume}`),
    );
  });

  test("a drag that is never released still sends its last value", async () => {
    const { fake, session } = await openFake();
    for (const volume of [21, 22, 23]) {
      session.slide("volume", volume);
      await wait(16);
    }
    await wait(1000);
    expect(changesOf(fake)).toEqual(["~0081 21", "~0081 23"]);
  });

  test("the value already shown is still sent", async () => {
    const { fake, session } = await openFake();
    session.set("language", "en");
    await wait(1000);
    expect(changesOf(fake)).toEqual(["~0070 1"]);
  });

  test("set-only values outlast the background, and Power Off clears only Freeze", async () => {
    const { session, app } = await openFake();
    session.set("freeze", true);
    session.set("treble", 70);
    await wait(1000);
    session.close();
    session.open();
    await wait(1000);
    expect(app.state.values).toMatchObject({ freeze: true, treble: 70 });
    session.set("power", "off");
    await wait(1000);
    expect(app.state).toMatchObject({
      status: "connected",
      values: { power: "off", freeze: false, treble: 70 },
    });
  });
});

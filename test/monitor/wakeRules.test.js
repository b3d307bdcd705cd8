import { finish, until, wait } from "./clock";
import { changesOf, openFake } from "./support";

const POWER_ON = { type: "powerOn" };

describe("Power On", () => {
  test("in display sleep sends Video Mute Off and no power command", async () => {
    const { fake, run } = await openFake({ values: { videoMute: true } });
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(changesOf(fake)).toEqual(["~0013 0"]);
    expect(fake.wakes).toEqual([]);
  });

  test("follows a refused power command with Video Mute Off", async () => {
    const { fake, run } = await openFake({
      values: { power: "off", videoMute: true },
    });
    const running = run(POWER_ON);
    await until(() => !fake.values.videoMute);
    fake.values.power = "on";
    expect((await finish(running)).code).toBe("done");
    expect([...new Set(changesOf(fake))]).toEqual(["~0000 1", "~0013 0"]);
  });

  test("wakes, counts attempts until the monitor listens, then reads its state", async () => {
    const { fake, app, run, progress } = await openFake({ listensAfter: 4 });
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(fake.wakes).toEqual([
      { mac: "AA:BB:CC:DD:EE:FF", broadcast: "255.255.255.255", port: 9 },
    ]);
    expect(progress).toMatchObject([
      ...[1, 2, 3, 4].map((attempt) => ({ stage: "waking", attempt })),
      { stage: "starting" },
    ]);
    await wait(1000);
    expect(app.state).toMatchObject({
      status: "connected",
      values: fake.values,
    });
  });

  test("gives up after 20 attempts and 60 s", async () => {
    const { fake, run } = await openFake({ listensAfter: Infinity });
    expect(await finish(run(POWER_ON))).toMatchObject({
      code: "noWake",
      ms: 60_000,
    });
    expect(fake.connects.slice(1)).toHaveLength(20);
  });

  test("Cancel stops the attempts", async () => {
    const { fake, run, cancel } = await openFake({ listensAfter: Infinity });
    setTimeout(cancel, 7000);
    expect(await finish(run(POWER_ON))).toMatchObject({
      code: "cancelled",
      ms: 7000,
    });
    await wait(60_000);
    expect(fake.connects.slice(1)).toHaveLength(3);
  });

  test("asks for the MAC when the monitor cannot be reached without it", async () => {
    const { fake, run } = await openFake({ listensAfter: Infinity, mac: null });
    expect((await finish(run(POWER_ON))).code).toBe("noMac");
    expect(fake.wakes).toEqual([]);
  });
});

import { CONTROL_KEYS } from "@/constants/params";

import { finish, wait } from "./clock";
import { commandsWithin, openRoom, truthOf } from "./support";

describe("an INFO line", () => {
  test("changes power at once, and a monitor that comes on is read again", async () => {
    const { panel, app } = await openRoom();
    panel.change({ power: "standby" });
    await wait(5);
    expect(app.state.values).toMatchObject({ power: "off", volume: null });
    panel.change({ power: "on", contrast: 3 });
    await wait(5);
    expect(app.state.values.power).toBe("on");
    await wait(500);
    expect(app.state.values).toMatchObject(truthOf(panel));
  });

  test("of standby right behind a reply of on stops other queries", async () => {
    const { lan, panel, app } = await openRoom({
      faults: { inStandby: "hang", unannounced: true },
      watch: CONTROL_KEYS,
    });
    const [socket] = lan.sockets;
    panel.setFaults({ ignore: [124] });
    panel.once("command", () => {
      panel.change({ power: "standby" });
      socket.emit("data", Buffer.from("OK1\rINFO0\r"));
      setTimeout(() => panel.setFaults({ ignore: [] }));
    });
    panel.commands.length = 0;
    await wait(5000);
    expect(new Set(panel.lines)).toEqual(new Set(["~00124 1"]));
    expect(app.shown("power")).toEqual(["on", "off"]);
  });

  test("of overheating is shown until dismissed, even if the monitor shuts down", async () => {
    const { panel, session, app } = await openRoom();
    panel.setFaults({ overheating: true });
    panel.change({ power: "eco" });
    await wait(5000);
    expect(app.state).toMatchObject({
      status: "disconnected",
      overheating: true,
    });
    session.dismissOverheating();
    expect(app.state.overheating).toBe(false);
  });

  test.each([false, true])(
    "that every read refutes is believed once, with paced %j",
    async (paced) => {
      const { panel, app, run } = await openRoom({
        power: "standby",
        saved: { paced },
      });
      panel.on("command", () => setTimeout(() => panel.announce("INFO1"), 40));
      expect((await commandsWithin(10_000, panel)).length).toBeLessThan(13);
      expect(app.shown("power")).toEqual(["off", "on", "off"]);
      expect((await finish(run({ type: "powerOn" }))).code).toBe("done");
    },
  );
});

import fc from "fast-check";

import { READABLE_KEYS } from "@/constants/params";

import { finish, wait } from "./clock";
import { habits, seeded } from "./properties";
import {
  expectNothingLeft,
  LESSON,
  openRoom,
  PRESET,
  truthOf,
} from "./support";

const oneOf = fc.constantFrom;
const moment = fc.oneof(fc.nat(50), fc.nat(600), fc.nat(5000));

const rooms = fc.record({
  power: oneOf("on", "sleep", "standby", "eco"),
  replyMs: oneOf(30, 0, 150, 400),
  bootMs: fc.nat(20_000),
  saved: fc.record({ paced: fc.boolean() }),
  faults: habits,
  afterMs: moment,
});

const taps = fc.array(
  fc.oneof(
    fc.tuple(oneOf("volume", "contrast", "treble"), fc.nat(100), moment),
    fc.tuple(oneOf("mute", "freeze"), fc.boolean(), moment),
    fc.tuple(oneOf("input"), oneOf("hdmi1", "hdmi2", "vga"), moment),
  ),
);

test("a whole lesson goes with no error, whatever mix of habits the monitor has", async () => {
  await fc.assert(
    fc.asyncProperty(rooms, taps, async (options, script) => {
      jest.clearAllTimers();
      const { lan, panel, session, app, run } = await openRoom({
        ...options,
        watch: READABLE_KEYS,
      });
      expect((await finish(run(PRESET))).code).toBe("done");

      const wanted = { ...LESSON };
      for (const [key, value, thenMs] of script) {
        session.set(key, value);
        session.touch();
        wanted[key] = value;
        await wait(thenMs);
      }
      await wait(30_000);
      expect(panel).toMatchObject({ power: "on", values: wanted });
      expect(app.state.values).toMatchObject({ ...truthOf(panel), ...wanted });

      // One that is slow could slip into Eco standby between two sockets, with no answer.
      if (panel.faults.slowSwitchMs) panel.change({ standbyMode: "active" });
      session.set("power", "off");
      await wait(20_000);
      expect(panel.running).toBe(false);
      expect(app.state).toMatchObject({
        lastError: null,
        values: { power: "off" },
      });
      expect(app.failures).toEqual([]);
      session.close();
      await expectNothingLeft(lan);
    }),
    seeded(100),
  );
});

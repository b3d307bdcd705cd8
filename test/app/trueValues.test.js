import { truthOf, whenSent } from "../monitor/support";
import RunningApp from "./RunningApp";
import shownDuring from "./shownDuring";

describe("only the true value, or none, is shown", () => {
  const values = { volume: 35, brightness: 10, contrast: 35, input: "android" };

  const expectOnlyTruth = (room, disturb) =>
    RunningApp.with([{ values, ...room }], async (app, panel) => {
      disturb?.(panel);
      const truth = truthOf(panel);
      const untruths = await shownDuring(
        (control) =>
          Object.keys(truth)
            .filter((key) => ![null, truth[key]].includes(control.values[key]))
            .map((key) => `${key} ${control.values[key]}`)
            .join(),
        () => app.open(0, 60_000),
      );
      expect(untruths).toEqual([""]);
      expect(app.control.values).toMatchObject(truth);
    });

  test.each(
    [124, 121, 120, 356, 125, 363, 555, 126].flatMap((opcode) =>
      [1550, 1700, 2500].map((ms) => [opcode, ms]),
    ),
  )(
    "when the reply to %d takes %d ms and lands on the next socket",
    (opcode, lateMs) =>
      expectOnlyTruth({ faults: { lateReplies: true } }, (panel) => {
        let delays = 1;
        whenSent(panel, `~00${opcode} 1`, () => {
          if (delays-- > 0) panel.replyMs = lateMs;
          setTimeout(() => (panel.replyMs = 30));
        });
      }),
  );

  test.each([
    { duplicate: true },
    { duplicate: true, ending: "none" },
    { duplicate: true, duplicateMs: 5 },
    { duplicate: true, duplicateMs: 25 },
    { duplicate: true, duplicateMs: 150 },
    { ending: "none", splitMs: 150 },
    { ending: "none", splitMs: 600 },
    { ending: "none", splitMs: 400, numbers: "padded" },
  ])("with %j", (faults) => expectOnlyTruth({ faults }));

  test.each([150, 400, 1000])(
    "when only OK3 and 5 come %d ms apart, with no line ending",
    (splitMs) =>
      expectOnlyTruth({ faults: { ending: "none" } }, (panel) =>
        panel.on("command", ({ opcode }) =>
          panel.setFaults({ splitMs: opcode === "121" ? splitMs : 0 }),
        ),
      ),
  );
});

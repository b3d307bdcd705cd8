import Line from "@/src/monitor/channel/Line";
import { pause } from "@/src/utils/async/waits";

import { finish } from "./clock";
import FakeMonitorLink, { fakeMonitor } from "./FakeMonitorLink";

/** An open line, and its first link. */
async function openLine() {
  const fake = fakeMonitor();
  const line = new Line(
    { host: "192.168.1.40", port: 23 },
    () => new FakeMonitorLink(fake),
  );
  await finish(line.open());
  const [link] = fake.links;
  return { line, link };
}

test("a dial waits for a slow close, even with an abandoned dial between them", async () => {
  const { line, link } = await openLine();
  link.close = () => pause(400);
  line.close();
  const abandoned = line.open();
  line.close();
  expect((await finish(line.closed())).ms).toBe(400);
  expect((await finish(abandoned)).value.error.code).toBe("cancelled");
});

test("a close that never ends is waited for once, and not for long", async () => {
  const { line, link } = await openLine();
  link.close = () => new Promise(() => {});
  line.close();
  expect((await finish(line.closed())).ms).toBe(500);
  expect((await finish(line.closed())).ms).toBe(0);
});

test("a close right behind a reply is reported with it", async () => {
  const { line, link } = await openLine();
  link.send = async () => "P";
  const sending = line.send("~0081 35");
  link.drop();
  expect(await sending).toMatchObject({
    reply: "P",
    error: { code: "dropped" },
  });
  expect(line.isOpen).toBe(false);
});

import Channel from "@/src/monitor/channel/Channel";
import Connector from "@/src/monitor/channel/Connector";
import { setCommand } from "@/src/monitor/protocol/commands";
import { pause } from "@/src/utils/async/waits";

import { finish } from "./clock";
import FakeMonitorLink from "./FakeMonitorLink";

const ENDPOINT = { host: "192.168.1.40", port: 23 };

async function connected() {
  const [connector, link] = [new Connector(ENDPOINT), new FakeMonitorLink()];
  await finish(connector.connect(link, 3000));
  return { connector, link };
}

test("a connect waits for a slow close, even with an abandoned connect between them", async () => {
  const { connector, link } = await connected();
  link.close = () => pause(400);
  connector.close(link);
  const next = new FakeMonitorLink();
  const abandoned = connector.connect(next, 3000).catch(({ code }) => code);
  connector.close(next);
  expect((await finish(connector.closed())).ms).toBe(400);
  expect((await finish(abandoned)).value).toBe("cancelled");
});

test("a close that never ends is waited for once, and not for long", async () => {
  const { connector, link } = await connected();
  link.close = () => new Promise(() => {});
  connector.close(link);
  expect((await finish(connector.closed())).ms).toBe(500);
  expect((await finish(connector.closed())).ms).toBe(0);
});

test("a close right behind a reply is reported after it", async () => {
  const link = new FakeMonitorLink();
  const channel = new Channel(ENDPOINT, () => link);
  const events = [];
  for (const event of ["reply", "lost"])
    channel.on(event, () => events.push(event));
  await finish(channel.turn({ signal: new AbortController().signal }));
  link.send = async () => "P";
  const sending = channel.send(setCommand(0, "volume", 35));
  link.drop();
  expect(await sending).toEqual({ value: 35 });
  expect(events).toEqual(["reply", "lost"]);
});
